import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useBudgetPlan, useSaveBudgetPlan } from '../../hooks/budgets';
import { useWorkPackages } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { CostFields, PersonMonthFields } from './BudgetFields';
import { budgetFormSchema, getBudgetFormValues, toBudgetPlanInput } from './budgetForm';

type FormProps = {
  plan: Schema<'BudgetPlan'>;
  workPackages: readonly Schema<'WorkPackage'>[];
};

function BudgetForm({ plan, workPackages }: FormProps) {
  const navigation = useNavigation();
  // The form keeps the version and the fields that it was filled with.
  const [edited, setEdited] = useState({ plan, workPackages });
  const saving = useSaveBudgetPlan(edited.plan);
  const form = useAppForm({
    schema: budgetFormSchema,
    defaultValues: getBudgetFormValues(edited.plan, edited.workPackages),
    onSubmit: (values) => saving.mutateAsync(toBudgetPlanInput(values, plan, workPackages)),
    onSuccess() {
      showSuccess('The budget was saved');
      navigation.goBack();
    },
  });

  function reloadForm() {
    setEdited({ plan, workPackages });
    form.reset(getBudgetFormValues(plan, workPackages));
  }

  return (
    <FormScreen
      form={form}
      title="Edit budget"
      subtitle={plan.orgShortName}
      submitLabel="Save budget"
    >
      <OutdatedRecordNotice form={form} edited={edited.plan} latest={plan} onReload={reloadForm} />
      <CostFields control={form.control} />
      <PersonMonthFields control={form.control} workPackages={edited.workPackages} />
    </FormScreen>
  );
}

type Props = StaticScreenProps<{ projectId: string; orgId: string }>;

export function EditBudgetScreen({ route: { params } }: Props) {
  const planQuery = useBudgetPlan(params);
  const workPackagesQuery = useWorkPackages(params.projectId);
  if (!planQuery.data || !workPackagesQuery.data) {
    return <QueryFallbackScreen title="Edit budget" queries={[planQuery, workPackagesQuery]} />;
  }
  return <BudgetForm plan={planQuery.data} workPackages={workPackagesQuery.data} />;
}
