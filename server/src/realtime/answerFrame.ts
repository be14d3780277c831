import type { IncomingMessage } from 'node:http';
import { z } from 'zod';
import { authenticateRequest } from '../auth/sessions.ts';
import { sendMessage } from '../chat/service.ts';
import type { Dependencies } from '../dependencies.ts';
import { convertToApiError } from '../http/errorHandler.ts';
import { ApiError } from '../http/errors.ts';
import { parseInput } from '../http/parseInput.ts';
import { idSchema } from '../http/schemas.ts';
import { clientFrameSchema, type ServerFrame } from './frames.ts';

const identifiedFrameSchema = z.object({ requestId: idSchema });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('invalid_request', 'the frame is not valid JSON');
  }
}

/** Executes a client frame and returns the reply. A new message has none: it arrives as a published event. */
export async function answerFrame(
  { pool, clock, logger }: Dependencies,
  handshake: IncomingMessage,
  text: string,
): Promise<ServerFrame | null> {
  let input: unknown;
  try {
    input = parseJson(text);
    const frame = parseInput(clientFrameSchema, input);
    if (frame.type === 'ping') return { type: 'pong' };

    const { userId } = await authenticateRequest(pool, handshake, clock.now());
    const { message, isReplay } = await sendMessage(pool, userId, frame, clock.now());
    return isReplay ? { type: 'chat.message', message } : null;
  } catch (error) {
    const { code, message, fields } = convertToApiError(error);
    if (code === 'internal_error') logger.error({ stack: (error as Error).stack }, 'socket frame failed');
    return { type: 'error', requestId: identifiedFrameSchema.safeParse(input).data?.requestId, code, message, fields };
  }
}
