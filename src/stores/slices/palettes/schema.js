import * as v from 'valibot';
import {
  colorsSchema,
  createEntityStateSchema,
  textSchema,
  timestampSchema,
} from '../../persistence/fields';

const paletteSchema = v.object({
  id: textSchema,
  name: textSchema,
  colors: colorsSchema,
  builtIn: v.optional(v.literal(false), false),
  createdAt: v.optional(timestampSchema, () => Date.now()),
});

export const palettesSchema = createEntityStateSchema(paletteSchema);
