import Clipboard from '@react-native-clipboard/clipboard';
import {useMemo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {EditionNotice} from '../../components/EditionNotice';
import {Screen} from '../../components/Screen';
import {useAnnouncement} from '../../components/useAnnouncement';
import {allowsSeveralFindings} from '../../engine/evaluateExam';
import {formatExamImpression} from '../../engine/formatExamImpression';
import {useLayout} from '../../theme/useLayout';
import {CardHeader} from './CardHeader';
import {hasAnswers} from './draft/draftTransitions';
import {evaluateDraft} from './draft/evaluateDraft';
import {useDraft} from './draft/useDraft';
import {FindingActions} from './FindingActions';
import {FindingTabs} from './FindingTabs';
import {InputForm} from './form/InputForm';
import {describeResult} from './result/describeResult';
import {DictationSheet} from './result/DictationSheet';
import {ResultPanel} from './result/ResultPanel';
import {StickyResultCard} from './result/StickyResultCard';
import {WhySheet} from './result/WhySheet';
import {SaveWorksheetDialog} from './SaveWorksheetDialog';
import {strings} from './strings';

const MAX_WIDTH = 1120;
const WIDE_FORM_SHARE = 0.54;

function formatAnnouncement({summary}, isCopied) {
  if (isCopied) {
    return strings.copied;
  }
  return summary && !summary.isDimmed ? `${summary.title}. ${summary.label}.` : undefined;
}

/** Route params: `systemId`, and at most one of `worksheet`, `inputs` and `draft` to start from. */
export function CategoryCardScreen({navigation, route}) {
  const {width, isWide} = useLayout();
  const {system, draft, formKey, draftActions} = useDraft(navigation, route.params);
  const [openOverlays, setOpenOverlays] = useState([]);
  const {exam, edits} = draft;
  const draftResult = useMemo(() => evaluateDraft(system, {exam, edits}), [system, exam, edits]);
  const {findings} = draftResult;
  const finding = findings[draft.activeIndex];
  const result = describeResult(system, draftResult, finding);
  useAnnouncement(formatAnnouncement(result, draft.isCopied));

  const openOverlay = name => setOpenOverlays([...new Set([...openOverlays, name])]);
  const closeOverlay = () => setOpenOverlays(openOverlays.slice(0, -1));
  const closeAllOverlays = () => setOpenOverlays([]);
  const actions = {
    canCopy: result.canCopy,
    canSave: hasAnswers(draft) && !draftResult.hasInvalidField,
    isCopied: draft.isCopied,
    copyImpression() {
      Keyboard.dismiss();
      Clipboard.setString(formatExamImpression(system, draftResult));
      draftActions.markCopied();
    },
    startNewCase() {
      closeAllOverlays();
      draftActions.startCase(system.id);
    },
    followPrompt: () => draftActions.selectFinding(result.prompt.findingIndex, result.prompt.inputId),
    openWhySheet: () => openOverlay('why'),
    openDictation: () => openOverlay('dictation'),
    openSaveDialog: () => setOpenOverlays(['save']),
  };
  const resultProps = {system, draftResult, actions};
  const addFinding = hasAnswers(draft) && allowsSeveralFindings(system, findings) ? draftActions.addFinding : undefined;
  const formWidth = isWide ? Math.round(Math.min(width, MAX_WIDTH) * WIDE_FORM_SHARE) : width;

  return (
    <Screen
      maxWidth={MAX_WIDTH}
      header={
        <CardHeader
          navigation={navigation}
          system={system}
          edition={finding.edition}
          onStartCase={draftActions.startCase}
        />
      }
      footer={!isWide && <StickyResultCard result={result} actions={actions} />}>
      <View style={styles.columns}>
        <View style={{width: formWidth}}>
          {findings.length > 1 && (
            <FindingTabs
              system={system}
              findings={findings}
              activeIndex={draft.activeIndex}
              onSelect={draftActions.selectFinding}
              onAdd={addFinding}
            />
          )}
          <InputForm
            key={formKey}
            system={system}
            finding={finding}
            scrollTarget={draft.scrollTarget}
            draftActions={draftActions}
            width={formWidth}
            header={
              <>
                {draft.notice && <Banner tone="warning" {...draft.notice} />}
                {finding.edition?.notice && <EditionNotice notice={finding.edition.notice} />}
              </>
            }
            footer={
              <FindingActions
                system={system}
                finding={finding}
                findingCount={findings.length}
                onAdd={addFinding}
                onRemove={draftActions.removeFinding}
              />
            }
          />
        </View>
        {isWide && (
          <View style={styles.resultColumn}>
            <ResultPanel {...resultProps} result={result} />
          </View>
        )}
      </View>
      {openOverlays.includes('why') && <WhySheet {...resultProps} finding={finding} onDismiss={closeOverlay} />}
      {openOverlays.includes('dictation') && <DictationSheet {...resultProps} onDismiss={closeOverlay} />}
      {openOverlays.includes('save') && (
        <SaveWorksheetDialog
          system={system}
          draft={draft}
          onSaved={draftActions.markSaved}
          onDismiss={closeAllOverlays}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  resultColumn: {flex: 1},
});
