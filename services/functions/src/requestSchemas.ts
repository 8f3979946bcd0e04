import type { ExchangeDriveCodeRequest } from '@pairfold/domain';
import Joi from 'joi';

export type RedirectQuery = { state: string } & ({ code: string } | { error: string });

const authorizationCodeSchema = Joi.string().max(2048);

export const exchangeRequestSchema = Joi.object<ExchangeDriveCodeRequest, true>({
  authorizationCode: authorizationCodeSchema.required(),
  // RFC 7636 section 4.1. Joi's default message for a pattern would quote the verifier.
  codeVerifier: Joi.string()
    .min(43)
    .max(128)
    .pattern(/^[\w.~-]+$/)
    .message('{{#label}} must contain only letters, digits and -._~')
    .required(),
})
  .required()
  .label('request')
  .options({ stripUnknown: true });

export const redirectQuerySchema = Joi.object<RedirectQuery>({
  state: Joi.string().max(512).required(),
  code: authorizationCodeSchema,
  error: Joi.string().max(128),
})
  .xor('code', 'error')
  .options({ stripUnknown: true });
