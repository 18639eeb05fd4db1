import {Keyboard} from 'react-native';
import {formatFindingName} from '../../../engine/formatExamImpression';
import {createObservableState} from '../../../storage/createObservableState';
import {strings} from '../strings';
import * as transitions from './draftTransitions';

/**
 * Returns an external store of `{draft, formCount}` with stable `actions`. `formCount` rises whenever the form must
 * start over, with its scroll position and open steps reset.
 */
export function createDraftStore(initialDraft, systemsById, setSnackbar) {
  const {getState, setState, subscribe} = createObservableState({draft: initialDraft, formCount: 0});
  const getDraft = () => getState().draft;
  const getSystem = () => systemsById.get(getDraft().systemId);

  function applyTransition(transition, ...parameters) {
    setState({draft: transition(getSystem(), getDraft(), ...parameters)});
  }

  /** Hides a pending Undo, which would now discard this change. */
  function applyChange(transition, ...parameters) {
    setSnackbar(null);
    applyTransition(transition, ...parameters);
  }

  function replaceDraft(draft) {
    Keyboard.dismiss();
    setState({draft: {...draft, scrollTarget: undefined}, formCount: getState().formCount + 1});
  }

  function replaceDraftWithUndo(draft, message) {
    const previousDraft = transitions.endEdits(getSystem(), getDraft());
    replaceDraft(draft);
    if (transitions.hasAnswers(previousDraft)) {
      setSnackbar({message, actionLabel: strings.undo, onAction: () => replaceDraft(previousDraft)});
    }
  }

  const actions = {
    setAnswer(inputId, value) {
      Keyboard.dismiss();
      applyChange(transitions.setAnswer, inputId, value);
    },
    typeNumber: (inputId, text) => applyChange(transitions.typeNumber, inputId, text),
    submitAnswer: inputId => applyTransition(transitions.submitAnswer, inputId),
    endEdits: () => applyTransition(transitions.endEdits),
    selectFinding: (findingIndex, inputId) => applyTransition(transitions.selectFinding, findingIndex, inputId),
    addFinding() {
      const {maxCount, noun} = getSystem().findings;
      if (getDraft().exam.findingInputs.length < maxCount) {
        applyChange(transitions.addFinding);
      } else {
        setSnackbar({message: strings.findingLimit(maxCount, noun)});
      }
    },
    removeFinding() {
      const message = strings.findingRemoved(formatFindingName(getSystem(), getDraft().activeIndex + 1));
      replaceDraftWithUndo(transitions.removeFinding(getSystem(), getDraft()), message);
    },
    startCase: systemId =>
      replaceDraftWithUndo(transitions.createDraft(systemId), strings.answersCleared(getSystem().name)),
    markCopied: () => setState({draft: {...getDraft(), isCopied: true}}),
    markSaved: worksheet => setState({draft: {...getDraft(), worksheet, hasUnsavedChanges: false, notice: undefined}}),
  };
  return {getState, subscribe, actions};
}
