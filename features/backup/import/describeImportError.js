import { ARRAY_RULES } from './collectionRules';
import { ImportError } from './ImportError';
import { t } from '../../../i18n';
import { formatWeekday } from '../../../utils/dayFormat';
import { MAX_IMPORT_MEGABYTES } from '../constants';

const MAX_LABEL_LENGTH = 60;
const PLAN_INDEX_PATTERN = /\d+/g;
// The last key of a yup path, such as `sets` in `weeks[0].days[2][1].sets`.
const FIELD_NAME_PATTERN = /[a-z]+$/i;

function shortenLabel(label) {
  const characters = [...label.slice(0, 2 * MAX_LABEL_LENGTH + 2)];
  if (characters.length <= MAX_LABEL_LENGTH) return label;
  return `${characters.slice(0, MAX_LABEL_LENGTH).join('')}…`;
}

function describePlanPosition(path) {
  const [weekIndex, dayIndex, exerciseIndex] = (path.match(PLAN_INDEX_PATTERN) ?? []).map(Number);
  return [
    weekIndex >= 0 && t('backup.plan.week', { number: weekIndex + 1 }),
    dayIndex >= 0 && formatWeekday(dayIndex, 'weekday'),
    exerciseIndex >= 0 && t('backup.plan.exercise', { number: exerciseIndex + 1 }),
  ];
}

/** Returns the parts of "Bill 4, Rent". A part is false when it is unknown. */
function describeLocation({ collectionName, index, record, path = '' }) {
  const name = t(`backup.collections.${collectionName}`);
  if (collectionName === 'workoutPlan') return [name, ...describePlanPosition(path)];
  if (index === undefined) return [name];
  const label = record?.[ARRAY_RULES[collectionName].labelField];
  return [`${name} ${index + 1}`, typeof label === 'string' && shortenLabel(label.trim())];
}

function getProblemKey(fieldName, type, params) {
  if (type === 'typeError') return `types.${params.type}`;
  // A birthday's `day` is a number, to which the example of a date's format does not apply.
  return type === 'calendarDay' && fieldName === 'day' ? 'dayOfMonth' : type;
}

function describeProblem({ path = '', type, params = {} }) {
  const [fieldName] = FIELD_NAME_PATTERN.exec(path) ?? [];
  if (!fieldName) return t('backup.problems.unreadable');
  const field = t([`backup.fields.${fieldName}`, 'backup.fields.other'], { name: fieldName });
  const key = getProblemKey(fieldName, type, params);
  const { min, max, length, values } = params;
  return t([`backup.problems.${key}`, 'backup.problems.invalid'], {
    replace: { field, min, max, length, values },
  });
}

/** Returns the reason for a failed import in the user's words. Any other error is a failed read. */
export function describeImportError(error) {
  if (!(error instanceof ImportError)) return t('backup.errors.readFailed');
  const { reason, details } = error;
  if (reason === 'invalidRecord') {
    const location = describeLocation(details).filter(Boolean).join(', ');
    return t('backup.errors.invalidRecord', { location, problem: describeProblem(details) });
  }
  return t(`backup.errors.${reason}`, { ...details, megabytes: MAX_IMPORT_MEGABYTES });
}
