import { create, isAxiosError } from 'axios';
import {
  createRequestConfig,
  type ApiPath,
  type HttpMethod,
  type RequestParts,
  type ResponseBody,
  type UntypedRequestParts,
} from '../../src/lib/apiContract';
import type { Backend } from './backend';
import { readSignInCode } from './smtpSink';

function createRequestSender(apiUrl: string, accessToken?: string) {
  const client = create({
    baseURL: apiUrl,
    proxy: false,
    headers: { Authorization: accessToken && `Bearer ${accessToken}` },
  });

  return async function sendApiRequest<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    parts: RequestParts<Method, Path> & UntypedRequestParts,
  ): Promise<ResponseBody<Method, Path>> {
    try {
      const config = createRequestConfig(method, path, parts);
      return (await client.request<ResponseBody<Method, Path>>(config)).data;
    } catch (error) {
      const reason = isAxiosError(error)
        ? JSON.stringify(error.response?.data ?? error.code)
        : error;
      throw new Error(`Request failed: ${method} ${path}: ${String(reason)}`);
    }
  };
}

/** A signed-in user of the real server, for demo data and end-to-end tests. */
export interface ApiAccount {
  id: string;
  email: string;
  accessToken: string;
  sendApiRequest: ReturnType<typeof createRequestSender>;
}

export function createApiAccount(
  { apiUrl }: Backend,
  { id, email, accessToken }: Omit<ApiAccount, 'sendApiRequest'>,
): ApiAccount {
  return { id, email, accessToken, sendApiRequest: createRequestSender(apiUrl, accessToken) };
}

/** Signs in as any user does: with the code that the server emails to the SMTP sink. */
export async function signInAccount(backend: Backend, email: string): Promise<ApiAccount> {
  const sendApiRequest = createRequestSender(backend.apiUrl);
  await sendApiRequest('post', '/auth/session', { body: { email } });
  const code = await readSignInCode(backend.mailboxPath, email);
  const { accessToken, user } = await sendApiRequest('post', '/auth/verify', {
    body: { email, code },
  });
  return createApiAccount(backend, { id: user.id, email, accessToken });
}
