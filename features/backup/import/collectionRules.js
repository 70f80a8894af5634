import { settingsSchema } from '../../../store/settingsSchema';
import { assetSchema, netWorthSnapshotSchema } from '../../assets/schema';
import { billSchema, billSectionSchema } from '../../bills/schema';
import { goalSchema } from '../../goals/schema';
import { gymSettingsSchema, stepDaySchema, workoutPlanSchema } from '../../gym/schema';
import { habitSchema } from '../../habits/schema';
import { holdingSchema, portfolioSnapshotSchema } from '../../portfolio/schema';
import { birthdaySchema, reminderSchema } from '../../reminders/schema';
import { researchNoteSchema, watchItemSchema } from '../../research/schema';
import { taskListSchema, taskSchema } from '../../tasks/schema';
import { timetableBlockSchema } from '../../timetable/schema';

/** The exported collections that are a single object. */
export const OBJECT_SCHEMAS = {
  settings: settingsSchema.concat(gymSettingsSchema),
  workoutPlan: workoutPlanSchema,
};

/** The exported collections that are arrays. `labelField` names a record in an error message. */
export const ARRAY_RULES = {
  billSections: { schema: billSectionSchema, uniqueFields: ['id'], labelField: 'name' },
  bills: { schema: billSchema, uniqueFields: ['id'], labelField: 'name' },
  assets: { schema: assetSchema, uniqueFields: ['id'], labelField: 'name' },
  netWorthSnapshots: { schema: netWorthSnapshotSchema, uniqueFields: ['date'], labelField: 'date' },
  goals: { schema: goalSchema, uniqueFields: ['id'], labelField: 'name' },
  holdings: { schema: holdingSchema, uniqueFields: ['id', 'symbol'], labelField: 'symbol' },
  portfolioSnapshots: {
    schema: portfolioSnapshotSchema,
    uniqueFields: ['date'],
    labelField: 'date',
  },
  watchItems: { schema: watchItemSchema, uniqueFields: ['symbol'], labelField: 'symbol' },
  researchNotes: { schema: researchNoteSchema, uniqueFields: ['id'], labelField: 'title' },
  taskLists: { schema: taskListSchema, uniqueFields: ['id'], labelField: 'name' },
  tasks: { schema: taskSchema, uniqueFields: ['id'], labelField: 'text' },
  habits: { schema: habitSchema, uniqueFields: ['id'], labelField: 'name' },
  reminders: {
    schema: reminderSchema.omit(['notificationId']),
    uniqueFields: ['id'],
    labelField: 'title',
  },
  birthdays: { schema: birthdaySchema, uniqueFields: ['id'], labelField: 'name' },
  stepDays: { schema: stepDaySchema, uniqueFields: ['date'], labelField: 'date' },
  timetableBlocks: { schema: timetableBlockSchema, uniqueFields: ['id'], labelField: 'title' },
};
