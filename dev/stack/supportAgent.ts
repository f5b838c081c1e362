import { signInAccount, type ApiAccount } from './apiAccount';
import { runServerCommand, type Backend } from './backend';

/** Appoints the agent as an operator does, with the server's command. */
export async function appointSupportAgent(backend: Backend, email: string): Promise<ApiAccount> {
  await runServerCommand(backend.databaseUrl, 'grantSupportAgent', email);
  const agent = await signInAccount(backend, email);
  await agent.sendApiRequest('patch', '/me', { body: { displayName: 'Inês Carvalho' } });
  return agent;
}
