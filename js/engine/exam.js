import {filterInputs, getValueError} from './inputValues';

// An exam is `{examInputs, findingInputs}`: the inputs that all findings share, and one record of inputs per finding.

export function createEmptyExam(findingCount) {
  return {examInputs: {}, findingInputs: Array.from({length: findingCount}, () => ({}))};
}

export function isExamInput(system, inputId) {
  return system.findings?.examInputIds.includes(inputId) ?? false;
}

/** Builds an exam from one record per finding, each of which may also hold exam inputs. */
export function createExam(system, inputRecords) {
  return {
    examInputs: filterInputs(Object.assign({}, ...inputRecords), inputId => isExamInput(system, inputId)),
    findingInputs: inputRecords.map(inputs => filterInputs(inputs, inputId => !isExamInput(system, inputId))),
  };
}

/** Returns the inputs of one finding together with the exam inputs. */
export function getFindingInputs(exam, findingIndex) {
  return {...exam.findingInputs[findingIndex], ...exam.examInputs};
}

export function setExamValue(system, exam, findingIndex, inputId, value) {
  if (isExamInput(system, inputId)) {
    return {...exam, examInputs: {...exam.examInputs, [inputId]: value}};
  }
  const findingInputs = exam.findingInputs.map((inputs, index) =>
    index === findingIndex ? {...inputs, [inputId]: value} : inputs,
  );
  return {...exam, findingInputs};
}

/** Removes the ids and values of `inputs` that the system's current content does not accept. */
export function dropUnknownInputs(system, inputs) {
  return filterInputs(
    inputs,
    (inputId, value) => system.inputsById.has(inputId) && !getValueError(system.inputsById.get(inputId), value),
  );
}
