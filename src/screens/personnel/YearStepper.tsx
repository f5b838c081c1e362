import { useNavigation } from '@react-navigation/native';
import { HeaderStepper } from '../../components/screen/HeaderStepper';
import { getToday, getYear } from '../../lib/calendar';

/** The current year by default. */
export function parseYearParam(yearParam: string | undefined): number {
  return Number(yearParam) || getYear(getToday());
}

type Props = {
  year: number;
};

/** Sets the `year` param of its screen. */
export function YearStepper({ year }: Props) {
  const navigation = useNavigation();
  return (
    <HeaderStepper
      label={String(year)}
      unit="year"
      onPrevious={() => navigation.setParams({ year: String(year - 1) })}
      onNext={() => navigation.setParams({ year: String(year + 1) })}
    />
  );
}
