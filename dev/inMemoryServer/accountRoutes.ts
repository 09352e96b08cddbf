import type { Schemas } from '../../src/api/types';
import type { Database } from './Database';
import {
  ACCEPTED,
  createValidationError,
  HttpError,
  NO_CONTENT,
  respond,
  type HttpRequest,
  type Routes,
} from './http';

const SIGN_IN_CODE_LIFETIME_MS = 15 * 60 * 1000;
const MIN_PASSWORD_LENGTH = 8;

export function readEmail({ body }: HttpRequest): string {
  const email = (body as { email: string }).email.trim().toLowerCase();
  if (!/^\S+@\S+$/.test(email)) {
    throw createValidationError('email');
  }
  return email;
}

function readPassword({ body }: HttpRequest): string {
  const { password } = body as Schemas['Credentials'];
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw createValidationError('password');
  }
  return password;
}

export function createAccountRoutes(database: Database): Routes {
  function mailSignInCode(to: string) {
    const expiresMs = database.getTimeMs() + SIGN_IN_CODE_LIFETIME_MS;
    database.addMail({ to, kind: 'signIn', expiresMs });
    return ACCEPTED;
  }

  function consumeSignInMail(request: HttpRequest) {
    const { code, token } = request.body as Schemas['VerifyRequest'];
    const mail = database.findUsableMail(
      item =>
        item.kind === 'signIn' &&
        (token ? item.token === token : item.to === readEmail(request)),
    );
    if (!mail || (!token && mail.code !== code)) {
      throw new HttpError(400, 'invalid_code');
    }
    mail.isUsed = true;
    return mail;
  }

  return {
    'POST /auth/signup': request => {
      const email = readEmail(request);
      const password = readPassword(request);
      if (database.findUser(email)) {
        throw new HttpError(409, 'email_taken');
      }
      mailSignInCode(email);
      return respond(database.addSignIn(database.addUser(email, password)));
    },

    'POST /auth/login': request => {
      const password = readPassword(request);
      const user = database.findUser(readEmail(request));
      if (!user || database.passwords.get(user.id) !== password) {
        throw new HttpError(401, 'invalid_credentials');
      }
      return respond(database.addSignIn(user));
    },

    'POST /auth/magic': request => mailSignInCode(readEmail(request)),

    'POST /auth/verify': request => {
      const { to } = consumeSignInMail(request);
      const user = database.findUser(to) ?? database.addUser(to);
      const passwordCleared =
        user.hasPassword &&
        !user.isEmailConfirmed &&
        database.findSignIn(request.accessToken)?.userId !== user.id;
      if (passwordCleared) {
        database.setPassword(user, undefined);
        database.endSignIns(user.id);
      }
      user.isEmailConfirmed = true;
      return respond({ ...database.addSignIn(user, true), passwordCleared });
    },

    'POST /auth/refresh': ({ body }) => {
      const { refreshToken } = body as Schemas['RefreshRequest'];
      const signIn = [...database.signIns].find(
        item => item.refreshToken === refreshToken,
      );
      if (!signIn) {
        throw new HttpError(401, 'invalid_refresh_token');
      }
      const user = database.users.get(signIn.userId);
      return respond({ accessToken: signIn.accessToken, refreshToken, user });
    },

    'POST /auth/logout': request => {
      database.requireUser(request);
      database.signIns.delete(database.findSignIn(request.accessToken)!);
      return NO_CONTENT;
    },

    'GET /account': request => respond(database.requireUser(request)),

    'PATCH /account': request =>
      respond(Object.assign(database.requireUser(request), request.body)),

    'DELETE /account': request => {
      const user = database.requireUser(request);
      const memberships = [...database.memberships.values()].filter(
        membership => membership.userId === user.id,
      );
      database.requireOtherAdmins(memberships);
      memberships.forEach(({ id }) => database.memberships.delete(id));
      database.endSignIns(user.id);
      database.users.delete(user.id);
      return NO_CONTENT;
    },

    'PUT /account/password': request => {
      const user = database.requireUser(request);
      const signIn = database.findSignIn(request.accessToken);
      const change = request.body as Schemas['PasswordChange'];
      const isAuthorized =
        signIn?.isByCode ||
        database.passwords.get(user.id) === change.currentPassword;
      if (!isAuthorized) {
        throw new HttpError(422, 'wrong_password');
      }
      database.setPassword(user, change.newPassword);
      database.endSignIns(user.id, signIn);
      return NO_CONTENT;
    },

    'POST /account/confirmation': request =>
      mailSignInCode(database.requireUser(request).email),

    'POST /support': request => {
      const { id, body } = request.body as Schemas['SupportMessageCreation'];
      const message = database.supportMessages.get(id) ?? {
        id,
        body,
        userId: database.requireUser(request).id,
        createdAt: database.getTimestamp(),
      };
      database.supportMessages.set(id, message);
      return respond(message);
    },
  };
}
