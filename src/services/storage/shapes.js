// Plain predicates and not yup, which would put its load and parse time on every start.

export const isText = (value) => typeof value === 'string';
export const isFlag = (value) => typeof value === 'boolean';
export const isInstant = (value) => isText(value) && !Number.isNaN(Date.parse(value));
export const isDateKey = (value) => isInstant(value) && /^\d{4}-\d\d-\d\d$/.test(value);

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export const integerIn = (min, max) => (value) =>
  Number.isInteger(value) && value >= min && value <= max;
export const oneOf = (choices) => (value) => choices.includes(value);
export const orNull = (fits) => (value) => value === null || fits(value);
export const listOf = (fits) => (value) => Array.isArray(value) && value.every(fits);

export const mapOf = (keyFits, fits) => (value) =>
  isObject(value) && Object.entries(value).every(([key, each]) => keyFits(key) && fits(each));

export function shape(fields) {
  const entries = Object.entries(fields);
  return (value) => isObject(value) && entries.every(([name, fits]) => fits(value[name]));
}
