import {tapButton, tapControl} from './app';

export async function openPack(page, pack) {
  await tapButton(page, /^Self-Assessment/);
  await tapButton(page, new RegExp(`^${pack.title}`));
}

/** Gives the `answers` of an attempt, each followed by Next. */
export async function submitAnswers(page, pack, answers) {
  for (const {questionId, chosenIndex} of answers) {
    await tapControl(page, 'radio', pack.questionsById.get(questionId).options[chosenIndex]);
    await tapButton(page, /^(Next|See results)$/);
  }
}
