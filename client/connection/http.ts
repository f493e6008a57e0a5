import type { ErrorReply } from '@molaro/core/api/errorReply';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError } from './ApiError';

export const REPLY_TIMEOUT = 15_000;

interface HttpOptions {
  apiUrl: string;
  currentToken(): string | null;
  onReachable(isReachable: boolean): void;
  onTokenRefused(): void;
}

export type Http = ReturnType<typeof createHttp>;

export function createHttp({
  apiUrl,
  currentToken,
  onReachable,
  onTokenRefused,
}: HttpOptions) {
  const instance = axios.create({ baseURL: apiUrl, timeout: REPLY_TIMEOUT });

  function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
    const token = currentToken();
    const headers = {
      ...request.headers,
      Authorization: token ? `Bearer ${token}` : undefined,
    };
    return instance.request<Reply>({ ...request, headers }).then(
      response => {
        onReachable(true);
        return response.data;
      },
      (error: AxiosError<ErrorReply | undefined>) => {
        const reply = error.response?.data;
        // A reply without a code came from a proxy that could not reach the API either.
        if (!reply?.code) {
          onReachable(false);
          throw new ApiError({ code: 'offline', message: 'Offline' });
        }
        onReachable(true);
        // A late refusal of an earlier token must not end the sign-in that replaced it.
        if (
          reply.code === 'not_signed_in' &&
          token &&
          token === currentToken()
        ) {
          onTokenRefused();
        }
        throw new ApiError(reply);
      },
    );
  }

  return {
    get: <Reply>(url: string, params?: object) => send<Reply>({ url, params }),
    post: <Reply = void>(
      url: string,
      data: object = {},
      headers?: Record<string, string>,
    ) => send<Reply>({ method: 'POST', url, data, headers }),
    put: <Reply = void>(url: string, data: object = {}) =>
      send<Reply>({ method: 'PUT', url, data }),
    patch: <Reply>(url: string, data: object) =>
      send<Reply>({ method: 'PATCH', url, data }),
    delete: <Reply = void>(url: string) =>
      send<Reply>({ method: 'DELETE', url }),
  };
}
