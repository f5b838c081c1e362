import {
  DELIVERABLE_KINDS,
  DELIVERABLE_TYPES,
  DISSEMINATION_LEVELS,
  MAX_DELIVERABLE_NUMBER_LENGTH,
  validateDueMonth,
  validateMonth,
  validateWorkPackageNumber,
} from '@consorta/domain/planRules';
import { MAX_TITLE_LENGTH } from '@consorta/domain/projectRules';
import { z } from 'zod';
import type { Schema } from '../../lib/apiContract';
import { applyRule, createTextSchema, integerSchema } from '../../lib/formSchemas';

type Project = Schema<'Project'>;
type WorkPackage = Schema<'WorkPackage'>;

const titleSchema = createTextSchema({ maxLength: MAX_TITLE_LENGTH });

function createMonthSchema({ durationMonths }: Project) {
  const range = { startMonth: 1, endMonth: durationMonths };
  return integerSchema.check(applyRule((month: number) => validateMonth(month, range)));
}

export function createWorkPackageSchema(project: Project) {
  return z
    .object({
      number: integerSchema.check(applyRule(validateWorkPackageNumber)),
      title: titleSchema,
      leadOrgId: z.string(),
      startMonth: createMonthSchema(project),
      endMonth: createMonthSchema(project),
    })
    .transform((values, context) => {
      const range = { startMonth: values.startMonth, endMonth: project.durationMonths };
      const message = validateMonth(values.endMonth, range);
      if (message) {
        context.addIssue({ code: 'custom', path: ['endMonth'], message });
      }
      return values;
    });
}

export function getWorkPackageValues(input: Schema<'WorkPackageInput'>) {
  return {
    number: String(input.number),
    title: input.title,
    leadOrgId: input.leadOrgId,
    startMonth: String(input.startMonth),
    endMonth: String(input.endMonth),
  };
}

export function getNewWorkPackage(project: Project, workPackages: readonly WorkPackage[]) {
  return {
    number: Math.max(0, ...workPackages.map(({ number }) => number)) + 1,
    title: '',
    leadOrgId: project.coordinatorOrgId,
    startMonth: 1,
    endMonth: project.durationMonths,
  };
}

export function createDeliverableSchema(project: Project, workPackages: readonly WorkPackage[]) {
  return z
    .object({
      kind: z.enum(DELIVERABLE_KINDS),
      number: createTextSchema({ maxLength: MAX_DELIVERABLE_NUMBER_LENGTH }),
      title: titleSchema,
      workPackageId: z.string().transform((id) => id || null),
      leadOrgId: z.string(),
      dueMonth: createMonthSchema(project),
      type: z.enum(DELIVERABLE_TYPES),
      disseminationLevel: z.enum(DISSEMINATION_LEVELS),
    })
    .transform((values, context) => {
      const workPackage = workPackages.find(({ id }) => id === values.workPackageId);
      const message = workPackage && validateDueMonth(values.dueMonth, workPackage);
      if (message) {
        context.addIssue({ code: 'custom', path: ['dueMonth'], message });
      }
      return values;
    });
}

export function getDeliverableValues(project: Project, deliverable?: Schema<'Deliverable'>) {
  return {
    kind: deliverable?.kind ?? 'deliverable',
    number: deliverable?.number ?? '',
    title: deliverable?.title ?? '',
    workPackageId: deliverable?.workPackageId ?? '',
    leadOrgId: deliverable?.leadOrgId ?? project.coordinatorOrgId,
    dueMonth: deliverable ? String(deliverable.dueMonth) : '',
    type: deliverable?.type ?? 'R',
    disseminationLevel: deliverable?.disseminationLevel ?? 'PU',
  };
}
