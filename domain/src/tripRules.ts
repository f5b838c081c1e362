import type { DateRange } from './dateRange';

export const MAX_DESTINATION_LENGTH = 120;
export const MAX_PURPOSE_LENGTH = 300;
const MAX_TRAVELLER_COUNT = 100;

export function validateTravellerCount(travellerCount: number): string | undefined {
  if (travellerCount === 0) {
    return 'Choose who travelled.';
  }
  return travellerCount > MAX_TRAVELLER_COUNT
    ? `Choose at most ${MAX_TRAVELLER_COUNT} travellers.`
    : undefined;
}

/** The message belongs at the trip's end date. */
export function validateTripDates(trip: DateRange, project: DateRange): string | undefined {
  if (trip.endDate < trip.startDate) {
    return 'The trip cannot end before it starts.';
  }
  if (trip.endDate < project.startDate) {
    return 'This trip ends before the project starts.';
  }
  return trip.startDate > project.endDate ? 'This trip starts after the project ends.' : undefined;
}
