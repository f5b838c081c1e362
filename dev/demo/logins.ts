/** Ordinary accounts of the demo consortium. Their sign-in codes arrive in the SMTP sink. */
export const DEMO_LOGINS = {
  coordinator: { email: 'marta@nordvik.example', description: 'Coordinator' },
};

export type DemoLoginName = keyof typeof DEMO_LOGINS;
