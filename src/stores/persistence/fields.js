// The valibot schemas that several slices share.
import * as v from 'valibot';
import {PALETTE_COLOR_COUNT} from '../../constants/limits';
import {compareNewestFirst} from '../../utils/sorting';

export const textSchema = v.pipe(v.string(), v.nonEmpty());

export const timestampSchema = v.pipe(v.number(), v.finite());

export const colorsSchema = v.pipe(
  v.array(v.pipe(v.string(), v.hexColor())),
  v.minLength(PALETTE_COLOR_COUNT.min),
  v.maxLength(PALETTE_COLOR_COUNT.max),
);

export const createRangeSchema = ({min, max}) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

/** A number within `range`, or `range.default` if it is absent. */
export const createSettingSchema = range =>
  v.optional(createRangeSchema(range), range.default);

export const omitUndefinedValues = object =>
  Object.fromEntries(
    Object.entries(object).filter(([, value]) => value !== undefined),
  );

/** Records by id. Each is optional, so that a repair drops only the invalid ones. */
export const createRecordsSchema = recordSchema =>
  v.optional(
    v.pipe(
      v.record(v.string(), v.optional(recordSchema)),
      v.transform(omitUndefinedValues),
    ),
    {},
  );

const hasMatchingIds = ({ids, entities}) =>
  ids === undefined ||
  (ids.length === new Set(ids).size &&
    ids.length === Object.keys(entities).length &&
    ids.every(id => entities[id]?.id === id));

function indexEntities(entities) {
  const records = Object.values(entities).sort(compareNewestFirst);
  return {
    ids: [...new Set(records.map(record => record.id))],
    entities: Object.fromEntries(records.map(record => [record.id, record])),
  };
}

/** An entity adapter's state. A repair rebuilds `ids` from the valid entities. */
export const createEntityStateSchema = entitySchema =>
  v.pipe(
    v.object({
      ids: v.optional(v.array(textSchema)),
      entities: createRecordsSchema(entitySchema),
    }),
    v.forward(v.check(hasMatchingIds), ['ids']),
    v.transform(state => (state.ids ? state : indexEntities(state.entities))),
  );
