import { z } from 'zod';
import { timeZoneSchema } from '../calendar';
import { createTextSchema, idSchema } from '../text';
import { coordinatesSchema } from './geofence';

/** The two minimum-wage zones that CONASAMI defines. */
export const wageZones = ['general', 'northernBorder'] as const;
export type WageZone = (typeof wageZones)[number];

export const plantFieldsSchema = z.object({
  name: createTextSchema(120),
  ...coordinatesSchema.shape,
  radiusM: z.number().int().min(10).max(20_000),
  timeZone: timeZoneSchema,
  wageZone: z.enum(wageZones),
});
export type PlantFields = z.infer<typeof plantFieldsSchema>;

/** `timeZone` defaults to the company's, and `wageZone` to `general`. */
export const newPlantSchema = plantFieldsSchema
  .partial({ timeZone: true, wageZone: true })
  .extend({ id: idSchema.optional() });
export type NewPlant = z.infer<typeof newPlantSchema>;

export const plantChangesSchema = plantFieldsSchema.partial();
export type PlantChanges = z.infer<typeof plantChangesSchema>;

export const plantSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
  timeZone: z.string(),
  wageZone: z.enum(wageZones),
});
export type Plant = z.infer<typeof plantSchema>;
