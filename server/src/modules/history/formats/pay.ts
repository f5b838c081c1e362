import { formatEuros } from '@consorta/domain/numberFormat';
import { createEditActions, createTextValuesSchema, type EventFormat } from './eventFormat';

const rateValuesSchema = createTextValuesSchema(['annualCostEur']);

export const personnelRateFormat: EventFormat = {
  actions: createEditActions('Rate'),
  listFields(values, { entityId }) {
    const { annualCostEur } = rateValuesSchema.parse(values);
    const label = `Annual costs ${entityId.split('/').at(-1)}`;
    return [{ label, value: annualCostEur && formatEuros(annualCostEur) }];
  },
};
