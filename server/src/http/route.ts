import type { Request } from 'express';
import type { Pool } from 'pg';
import { z } from 'zod';
import { authenticateRequest, type Session } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import { parseInput } from './parseInput.ts';

type InputSchema = z.ZodObject | undefined;
type PayloadSchema = z.ZodType | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type HandlerResult<Schema> = Schema extends z.ZodType ? z.input<Schema> : void;

/** The schemas validate, type and document the route. Without `response` it answers 204. */
interface RouteDescription<Params = InputSchema, Query = InputSchema, Body = PayloadSchema, Result = PayloadSchema> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  response?: Result;
}

interface RequestContext<Params, Query, Body> {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  pool: Pool;
  now: Date;
  request: Request;
  dependencies: Dependencies;
}

export interface Route extends RouteDescription {
  isPublic: boolean;
  /** Resolves to the response body, without any field that `response` does not list. */
  respond(request: Request, dependencies: Dependencies): Promise<unknown>;
}

function createContext<Params extends InputSchema, Query extends InputSchema, Body extends PayloadSchema>(
  route: RouteDescription<Params, Query, Body>,
  request: Request,
  dependencies: Dependencies,
): RequestContext<Params, Query, Body> {
  return {
    params: (route.params && parseInput(route.params, request.params)) as Parsed<Params>,
    query: (route.query && parseInput(route.query, request.query)) as Parsed<Query>,
    body: (route.body && parseInput(route.body, request.body)) as Parsed<Body>,
    pool: dependencies.pool,
    now: dependencies.clock.now(),
    request,
    dependencies,
  };
}

/** Defines a route that answers 401 without a valid session. */
export function defineRoute<
  Params extends InputSchema = undefined,
  Query extends InputSchema = undefined,
  Body extends PayloadSchema = undefined,
  Result extends PayloadSchema = undefined,
>(
  route: RouteDescription<Params, Query, Body, Result> & {
    handle(context: RequestContext<Params, Query, Body> & Session): Promise<NoInfer<HandlerResult<Result>>>;
  },
): Route {
  const responseSchema = route.response && z.compile(route.response);
  return {
    ...route,
    isPublic: false,
    async respond(request: Request, dependencies: Dependencies): Promise<unknown> {
      const session = await authenticateRequest(dependencies.pool, request, dependencies.clock.now());
      const result = await route.handle({ ...createContext(route, request, dependencies), ...session });
      return responseSchema?.parse(result);
    },
  };
}

export function definePublicRoute<Body extends PayloadSchema = undefined, Result extends PayloadSchema = undefined>(
  route: RouteDescription<undefined, undefined, Body, Result> & {
    handle(context: RequestContext<undefined, undefined, Body>): Promise<NoInfer<HandlerResult<Result>>>;
  },
): Route {
  const responseSchema = route.response && z.compile(route.response);
  return {
    ...route,
    isPublic: true,
    async respond(request: Request, dependencies: Dependencies): Promise<unknown> {
      const result = await route.handle(createContext(route, request, dependencies));
      return responseSchema?.parse(result);
    },
  };
}
