/** The sample records belong to `staff` and to their organisation, a partner in the project. */
export const PARTNER_MEMBERS = ['staff', 'colleague', 'supervisor', 'administrator'] as const;

export const APPROVERS = ['supervisor', 'administrator'] as const;

/** For operations that act on the caller's own organisation in the project. */
export const PROJECT_ADMINISTRATORS = ['administrator', 'otherPartner', 'coordinator'] as const;
export const PROJECT_APPROVERS = ['supervisor', ...PROJECT_ADMINISTRATORS] as const;

export const PROJECT_MEMBERS = [...PARTNER_MEMBERS, 'otherPartner', 'coordinator'] as const;

export const SIGNED_IN_USERS = [...PROJECT_MEMBERS, 'outsider', 'agent', 'deactivated'] as const;

export const ACTORS = [...SIGNED_IN_USERS, 'anonymous'] as const;

export type Actor = (typeof ACTORS)[number];
