// Reads the probe's output, {kinds, chances}: each step's likeliest kind and every kind's chance.
import {KINDS} from './glyphKinds.js';

const INDEX = Object.fromEntries(KINDS.map((kind, i) => [kind, i]));

export const chanceAt = ({chances}, step, kind) =>
  chances[step * KINDS.length + INDEX[kind]];

/** The chance that the step lies on one of `scripts`. */
export const foreignAt = (probe, step, scripts) =>
  scripts.reduce((sum, script) => sum + chanceAt(probe, step, script), 0);

export const meanOf = (list, measure) =>
  list.reduce((sum, item) => sum + measure(item), 0) / (list.length || 1);

/** The share of the lines' steps that are of one kind. */
export const shareOf = (probes, kind) => {
  let [sum, steps] = [0, 0];
  for (const probe of probes) {
    for (let step = 0; step < probe.kinds.length; step++) {
      sum += chanceAt(probe, step, kind);
    }
    steps += probe.kinds.length;
  }
  return sum / steps;
};

/** Stretches of one kind other than plain, as {kind, first, last, strength}. */
export const runsOf = probe => {
  const runs = [];
  probe.kinds.forEach((index, step) => {
    const kind = KINDS[index];
    if (kind === 'plain') {
      return;
    }
    if (index !== probe.kinds[step - 1]) {
      runs.push({kind, first: step, strength: 0});
    }
    const run = runs[runs.length - 1];
    run.last = step;
    run.strength = Math.max(run.strength, chanceAt(probe, step, kind));
  });
  return runs;
};
