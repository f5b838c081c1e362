import {
  MAX_DESTINATION_LENGTH,
  MAX_PURPOSE_LENGTH,
  validateTravellerCount,
  validateTripDates,
} from '@consorta/domain/tripRules';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { Schema } from '../../lib/apiContract';
import { applyRule, createTextSchema } from '../../lib/formSchemas';

const dateSchema = z.string().min(1, 'Choose a date.');

export function createTripFormSchema(project: Schema<'Project'>) {
  return z
    .object({
      destination: createTextSchema({ maxLength: MAX_DESTINATION_LENGTH }),
      purpose: createTextSchema({ maxLength: MAX_PURPOSE_LENGTH }),
      startDate: dateSchema,
      endDate: dateSchema,
      workPackageId: z.string().transform((id) => id || null),
      travellerIds: z
        .array(z.string())
        .check(applyRule((ids: string[]) => validateTravellerCount(ids.length))),
    })
    .superRefine((trip, context) => {
      const message = trip.startDate && trip.endDate && validateTripDates(trip, project);
      if (message) {
        context.addIssue({ code: 'custom', path: ['endDate'], message });
      }
    });
}

type TripFormSchema = ReturnType<typeof createTripFormSchema>;

export type TripFormControl = Control<z.input<TripFormSchema>, unknown, z.output<TripFormSchema>>;

/** A new trip starts with the user as its traveller. */
export function toTripFormValues(userId: string, trip?: Schema<'Trip'>): z.input<TripFormSchema> {
  return {
    destination: trip?.destination ?? '',
    purpose: trip?.purpose ?? '',
    startDate: trip?.startDate ?? '',
    endDate: trip?.endDate ?? '',
    workPackageId: trip?.workPackageId ?? '',
    travellerIds: trip?.travellerIds ?? [userId],
  };
}
