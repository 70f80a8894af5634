import { boolean, object, string } from 'yup';

import { MAX_TEXT_LENGTH } from '../../constants/limits';
import {
  createTextSchema,
  idSchema,
  localDateTimeSchema,
  nameSchema,
  orderSchema,
} from '../../utils/fieldSchemas';

export const taskListSchema = object({
  id: idSchema.defined(),
  name: nameSchema.defined(),
  kind: string().oneOf(['daily', 'weekly', 'general', 'custom']).defined(),
  order: orderSchema.defined(),
});

export const taskSchema = object({
  id: idSchema.defined(),
  listId: idSchema.defined(),
  text: createTextSchema(MAX_TEXT_LENGTH).defined(),
  done: boolean().defined(),
  order: orderSchema.defined(),
  doneAt: localDateTimeSchema.nullable().default(null),
});

export const taskListFormSchema = taskListSchema.pick(['name']);
export const taskFormSchema = taskSchema.pick(['text', 'listId']);
