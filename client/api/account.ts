import type {
  DeviceBody,
  PreferencesBody,
  ProfileBody,
  SignedIn,
  Support,
  User,
} from '@molaro/core/api/accounts';
import type { Page } from '@molaro/core/api/pages';
import type { Place } from '@molaro/core/api/places';
import type {
  CodeRequestBody,
  CodeVerifyBody,
  LoginBody,
  PasswordBody,
} from '@molaro/core/api/signIn';
import type { Http } from '../connection/http';

export function accountCalls(http: Http) {
  return {
    requestCode: (body: CodeRequestBody) =>
      http.post('/auth/code/request', body),
    verifyCode: (body: CodeVerifyBody) =>
      http.post<SignedIn>('/auth/code/verify', body),
    logIn: (body: LoginBody) => http.post<SignedIn>('/auth/login', body),
    logOut: () => http.post('/auth/logout'),
    get: () => http.get<User>('/me'),
    saveProfile: (body: ProfileBody) => http.put<User>('/me', body),
    savePreferences: (body: PreferencesBody) =>
      http.patch<User>('/me/preferences', body),
    savePassword: (body: PasswordBody) => http.put('/me/password', body),
    registerDevice: (body: DeviceBody) => http.put('/me/device', body),
    exportData: () => http.get<object>('/me/export'),
    remove: () => http.delete('/me'),
    findPlaces: (address: string) =>
      http.get<Page<Place>>('/places', { address }),
    support: () => http.get<Support>('/support'),
  };
}
