import { AsyncLocalStorage } from 'node:async_hooks';

import type { HttpsFunction } from 'firebase-functions/https';

import { createFunctions } from '@/backend/create-functions';
import type { ModelClient } from '@/backend/services/model-client';
import { createModelClient } from '@/backend/services/model-client.real';

import {
  DEFAULT_REQUEST_SETTINGS,
  REQUEST_SETTINGS_HEADER,
  type RequestSettings,
} from './request-settings';
import { createFakeModelClient, createStackDependencies } from './stack/dependencies';
import { readModelEndpoint } from './stack/model-endpoint';
import { getStack } from './stack/stacks';

const stack = getStack(process.env.STACK_NAME);
const modelEndpoint = readModelEndpoint(stack);
const requestSettings = new AsyncLocalStorage<RequestSettings>();

function getRequestSettings(): RequestSettings {
  return requestSettings.getStore() ?? DEFAULT_REQUEST_SETTINGS;
}

function getModelClient(): ModelClient {
  const { modelBehavior } = getRequestSettings();
  return modelEndpoint && modelBehavior === 'normal'
    ? createModelClient(modelEndpoint)
    : createFakeModelClient(stack, modelBehavior);
}

/** Holds the caller's dev switches for the duration of each call. */
function bindRequestSettings(httpsFunction: HttpsFunction): HttpsFunction {
  const handleRequest = (...[request, response]: Parameters<HttpsFunction>): unknown => {
    const json = request.header(REQUEST_SETTINGS_HEADER);
    const settings = json ? (JSON.parse(json) as RequestSettings) : DEFAULT_REQUEST_SETTINGS;
    return requestSettings.run(settings, httpsFunction, request, response);
  };
  // The emulator reads the function's name, region and options from its properties.
  return Object.assign(handleRequest, httpsFunction);
}

const functions = createFunctions({
  ...createStackDependencies(stack, () => Date.now() + getRequestSettings().clockOffsetMs),
  model: { createCompletion: (request) => getModelClient().createCompletion(request) },
});

module.exports = Object.fromEntries(
  Object.entries(functions).map(([name, callable]) => [name, bindRequestSettings(callable)]),
);
