// The operations of server/openapi.json, and validation against their schemas.

import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApi, 'api');

// Literal segments come before templates, so `/tasks/counts` is not `/tasks/{id}`.
export const OPERATIONS = Object.entries(openApi.paths)
  .flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      template,
      pattern: new RegExp(`^${template.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
      successStatus: Number(Object.keys(operation.responses).find(status => status < 300)),
    }))
  )
  .sort((first, second) => first.template.split('{').length - second.template.split('{').length);

/** Throws unless `value` matches the JSON schema of `message`, a request body or a response. */
export const validateMessage = (message, value, description) => {
  const reference = message?.content?.['application/json']?.schema.$ref;
  if (reference && !ajv.validate(`api${reference}`, value)) {
    throw new Error(`${description} breaks its schema: ${ajv.errorsText()}`);
  }
};
