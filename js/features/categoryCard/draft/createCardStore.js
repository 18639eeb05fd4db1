import Clipboard from '@react-native-clipboard/clipboard';
import {Keyboard} from 'react-native';
import {strings as sharedStrings} from '../../../components/strings';
import {formatExamImpression, formatFindingName} from '../../../engine/formatExamImpression';
import {joinSentences} from '../../../engine/sentences';
import {createObservableState} from '../../../storage/createObservableState';
import {strings} from '../strings';
import {deriveCardState} from './deriveCardState';
import * as transitions from './draftTransitions';

/**
 * Returns the external store of an open card, with stable `actions`. Its state is that of `deriveCardState`, the names
 * of the open `overlays`, and `formResetCount`, which rises whenever the form must reset to its top.
 */
export function createCardStore(initialDraft, systemsById, setSnackbar) {
  const deriveState = draft => deriveCardState(systemsById.get(draft.systemId), draft);
  const {getState, setState, subscribe} = createObservableState({
    ...deriveState(initialDraft),
    overlays: [],
    formResetCount: 0,
  });
  const getNextDraft = (transition, ...parameters) => transition(getState().system, getState().draft, ...parameters);

  function applyTransition(transition, ...parameters) {
    setState(deriveState(getNextDraft(transition, ...parameters)));
  }

  /** Hides a pending Undo, which would now discard this change. */
  function applyUserEdit(transition, ...parameters) {
    setSnackbar(null);
    applyTransition(transition, ...parameters);
  }

  function replaceDraft(draft) {
    Keyboard.dismiss();
    setState({
      ...deriveState({...draft, scrollTarget: undefined}),
      overlays: [],
      formResetCount: getState().formResetCount + 1,
    });
  }

  function offerUndo(message, previousDraft) {
    setSnackbar({message, actionLabel: sharedStrings.undo, onAction: () => replaceDraft(previousDraft)});
  }

  function replaceDraftWithUndo(draft, message) {
    const previousDraft = getNextDraft(transitions.endEdits);
    replaceDraft(draft);
    if (transitions.hasAnswers(previousDraft)) {
      offerUndo(message, previousDraft);
    }
  }

  const actions = {
    setAnswer(inputId, value) {
      Keyboard.dismiss();
      const previousDraft = getNextDraft(transitions.endEdits);
      applyUserEdit(transitions.setAnswer, inputId, value);
      if (
        transitions.countOtherFindingAnswers(getState().draft) < transitions.countOtherFindingAnswers(previousDraft)
      ) {
        offerUndo(strings.otherFindingsCleared(getState().system.findings.noun), previousDraft);
      }
    },
    typeNumber: (inputId, text) => applyUserEdit(transitions.typeNumber, inputId, text),
    submitAnswer: inputId => applyTransition(transitions.submitAnswer, inputId),
    cancelScroll: () => applyTransition(transitions.cancelScroll),
    endEdits: () => applyTransition(transitions.endEdits),
    selectFinding: findingIndex => applyTransition(transitions.selectFinding, findingIndex),
    scrollToBlockingInput() {
      const {findingIndex, inputId} = getState().result.prompt;
      Keyboard.dismiss();
      applyTransition(transitions.selectFinding, findingIndex, inputId);
    },
    addFinding() {
      const {maxCount, noun} = getState().system.findings;
      Keyboard.dismiss();
      if (getState().draft.exam.findingInputs.length < maxCount) {
        applyUserEdit(transitions.addFinding);
      } else {
        setSnackbar({message: strings.findingLimit(maxCount, noun)});
      }
    },
    removeFinding() {
      const {system, finding, draftResult} = getState();
      const message = joinSentences([
        strings.findingRemoved(formatFindingName(system, finding.number)),
        finding.number < draftResult.findings.length && strings.findingsRenumbered,
      ]);
      replaceDraftWithUndo(getNextDraft(transitions.removeFinding), message);
    },
    startCase(systemId = getState().system.id) {
      replaceDraftWithUndo(transitions.createDraft(systemId), strings.answersCleared(getState().system.name));
    },
    copyImpression() {
      Keyboard.dismiss();
      Clipboard.setString(formatExamImpression(getState().system, getState().draftResult));
      applyTransition(transitions.markCopied);
    },
    /** `savedResetCount` is the `formResetCount` at the start of the write, after which another case may have begun. */
    markSaved(worksheet, savedResetCount) {
      if (savedResetCount === getState().formResetCount) {
        applyTransition(transitions.markSaved, worksheet);
      }
    },
    openHelpSheet: helpTopic => setState({overlays: ['help'], helpTopic}),
    openWhySheet: () => setState({overlays: ['why']}),
    openDictation: () => setState({overlays: [...new Set([...getState().overlays, 'dictation'])]}),
    openSaveDialog: () => setState({overlays: ['save']}),
    closeOverlay: () => setState({overlays: getState().overlays.slice(0, -1)}),
  };
  return {getState, subscribe, actions};
}
