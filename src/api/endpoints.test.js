import {readdirSync} from 'node:fs';
import openApiDocument from '../../server/openapi.json';
import {api} from './api';

/** An argument of any shape: each property is itself, and prints as "{}". */
const anyArgument = new Proxy(
  {},
  {get: (_, name) => (name === Symbol.toPrimitive ? () => '{}' : anyArgument)},
);

const documentedRoutes = Object.entries(openApiDocument.paths).flatMap(
  ([path, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} ${path.replace(/{\w+}/g, '{}')}`,
    ),
);

const getRequestBuilder = endpointName => {
  let buildRequest;
  api.enhanceEndpoints({
    endpoints: {
      [endpointName]: definition => (buildRequest = definition.query),
    },
  });
  return buildRequest;
};

/** Lists the endpoints that go through the base query. */
const listEndpointNames = () => {
  for (const fileName of readdirSync(__dirname).filter(name =>
    name.endsWith('Api.js'),
  )) {
    require(`./${fileName}`);
  }
  return Object.keys(api.endpoints).filter(getRequestBuilder);
};

const getEndpointRoute = endpointName => {
  const request = getRequestBuilder(endpointName)(anyArgument);
  const {method = 'GET', url} =
    typeof request === 'string' ? {url: request} : request;
  // A path parameter that the endpoint takes from a rest property is undefined.
  return `${method} ${url.replaceAll('undefined', '{}')}`;
};

test.each(listEndpointNames())(
  '%s calls a route of the OpenAPI file',
  endpointName => {
    expect(documentedRoutes).toContain(getEndpointRoute(endpointName));
  },
);
