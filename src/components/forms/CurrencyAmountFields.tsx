import {
  AMOUNT_DECIMAL_PLACES,
  calculateEurValue,
  CURRENCY_NAMES,
  EURO,
  formatCurrencyAmount,
  formatFxRate,
  FX_RATE_DECIMAL_PLACES,
} from '@consorta/domain/currency';
import { formatEuros, groupThousands } from '@consorta/domain/numberFormat';
import { useState } from 'react';
import { useController, useWatch, type Control, type FieldPath } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppButton } from '../AppButton';
import { Notice } from '../Notice';
import { OptionSheet } from '../sheets/OptionSheet';
import { ComputedValue } from './ComputedValue';
import { currencyAmountFormSchema, type CurrencyAmountFormValues } from './currencyAmountForm';
import { FormDecimalField } from './FormDecimalField';
import { PickerField } from './PickerField';

/** Listed first, so that most users need not search. */
const COMMON_CURRENCIES = 'EUR GBP USD CHF SEK DKK NOK PLN CZK HUF RON'.split(' ');

const CURRENCY_OPTIONS = [...new Set([...COMMON_CURRENCIES, ...CURRENCY_NAMES.keys()])].map(
  (code) => ({ value: code, label: code, description: CURRENCY_NAMES.get(code) }),
);

function describeRate(currency: string, isInverted: boolean, rate = '…'): string {
  return isInverted ? `1 ${EURO} = ${rate} ${currency}` : `1 ${currency} = ${rate} ${EURO}`;
}

type Props<Values extends CurrencyAmountFormValues, Output> = {
  /** Of a form whose schema includes currencyAmountFormSchema. */
  control: Control<Values, unknown, Output>;
  /** A rate to accept with one tap, such as that of an earlier item in the same currency. */
  getSuggestedFxRate?(currency: string): string | undefined;
};

/** An amount, its currency and, unless that is EUR, the exchange rate with the result in EUR. */
export function CurrencyAmountFields<Values extends CurrencyAmountFormValues, Output>({
  control,
  getSuggestedFxRate,
}: Props<Values, Output>) {
  // TypeScript cannot resolve the paths of a generic form, although `Values` has these keys.
  const bindField = (name: keyof CurrencyAmountFormValues) => ({
    control,
    name: name as FieldPath<Values>,
  });
  const { field: currencyField, fieldState: currencyState } = useController(bindField('currency'));
  const { field: rateField } = useController(bindField('fxRate'));
  const { field: inversionField } = useController(bindField('isFxRateInverted'));
  const { data: result } = currencyAmountFormSchema.safeParse(useWatch({ control }));
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  const currency = String(currencyField.value);
  const isInverted = Boolean(inversionField.value);
  const suggestedFxRate = rateField.value === '' ? getSuggestedFxRate?.(currency) : undefined;

  function selectCurrency(newCurrency: string) {
    setIsChoosingCurrency(false);
    if (newCurrency !== currency) {
      currencyField.onChange(newCurrency);
      rateField.onChange('');
    }
  }

  function applyFxRate(fxRate: string) {
    inversionField.onChange(false);
    rateField.onChange(fxRate);
  }

  return (
    <>
      <View style={styles.amountRow}>
        <View style={styles.amount}>
          <FormDecimalField
            {...bindField('amount')}
            label="Amount"
            placeholder="0.00"
            maxDecimalPlaces={AMOUNT_DECIMAL_PLACES}
            describeValue={(amount) => `Read as ${formatCurrencyAmount({ amount, currency })}`}
          />
        </View>
        <View style={styles.currency}>
          <PickerField
            label="Currency"
            icon="chevron-down"
            placeholder="Choose"
            valueText={currency}
            errorMessage={currencyState.error?.message}
            onPress={() => setIsChoosingCurrency(true)}
          />
        </View>
      </View>
      {currency !== EURO && (
        <View style={styles.rate}>
          <FormDecimalField
            {...bindField('fxRate')}
            label={describeRate(currency, isInverted)}
            placeholder="Exchange rate"
            hint="The exchange rate from your bank statement or the ECB."
            suffix={isInverted ? currency : EURO}
            maxDecimalPlaces={FX_RATE_DECIMAL_PLACES}
            describeValue={(rate) =>
              `Read as ${describeRate(currency, isInverted, groupThousands(rate))}`
            }
          />
          {suggestedFxRate !== undefined && (
            <Notice
              tone="info"
              title="Suggested rate"
              message={formatFxRate({ currency, fxRate: suggestedFxRate })}
              action={{ label: 'Use rate', onPress: () => applyFxRate(suggestedFxRate) }}
            />
          )}
          <ComputedValue
            label="Value in euros"
            caption={result ? formatCurrencyAmount(result) : 'Enter the amount and rate'}
            value={result && formatEuros(calculateEurValue(result))}
          />
          {/* The typed number stays, which corrects a rate that was entered the wrong way round. */}
          <AppButton
            variant="text"
            icon="swap-horizontal"
            label={`Flip to ${describeRate(currency, !isInverted)}`}
            onPress={() => inversionField.onChange(!isInverted)}
          />
        </View>
      )}
      {isChoosingCurrency && (
        <OptionSheet
          title="Currency"
          options={CURRENCY_OPTIONS}
          selectedValue={currency}
          onSelect={selectCurrency}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amountRow: { flexDirection: 'row', gap: SPACING.md },
  amount: { flex: 1 },
  currency: { minWidth: 112 },
  rate: { gap: SPACING.sm },
});
