/** Ordinary accounts of the demo consortium. Their sign-in codes arrive in the SMTP sink. */
export const DEMO_LOGINS = {
  coordinator: { email: 'marta@nordvik.example', description: 'Coordinator of GRIDX' },
  partnerAdministrator: { email: 'tiago@maravel.example', description: 'Partner administrator' },
  supervisor: { email: 'amara@nordvik.example', description: 'Supervisor' },
  staff: { email: 'jonas@nordvik.example', description: 'Staff' },
  staffAtDayCap: { email: 'elin@nordvik.example', description: 'Staff at 214 days last year' },
  supportAgent: { email: 'ines@consorta.example', description: 'Support agent' },
};

export type DemoLoginName = keyof typeof DEMO_LOGINS;
