import * as v from 'valibot';

const jsonText = v.pipe(v.string(), v.parseJson());

/** What can be read of a stored text, and whether any of it could not. */
export const readRecord = (text, {shape, list}) => {
  const whole = v.safeParse(
    v.pipe(jsonText, list ? v.array(v.unknown()) : shape),
    text,
  );
  if (!whole.success) {
    return {damaged: true};
  }
  if (!list) {
    return {value: whole.output, damaged: false};
  }
  const items = whole.output.map(item => v.safeParse(list, item));
  return {
    value: items.filter(item => item.success).map(item => item.output),
    damaged: items.some(item => !item.success),
  };
};
