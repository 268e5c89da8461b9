import {
  idParamsSchema,
  inviteCodeSchema,
  inviteSchema,
  memberSchema,
  memberWithEmailSchema,
  redeemInviteRequestSchema,
  updateProfileRequestSchema,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { getMember, getSession } from '../../plugins/authentication';
import { RATE_LIMITS } from '../../plugins/rateLimits';
import { executeMutation, ID_RESPONSE, readId } from '../sync/executeMutation';
import { readIdempotencyKey } from '../sync/syncHeaders';
import { createInvite, redeemInvite, revokeInvite } from './invites';
import { removeMember, renameMember } from './members';
import { getInvite, getMemberById, listMembers, listUsableInvites } from './queries';

export function registerMemberRoutes(app: App): void {
  const { database, clock } = app.dependencies;

  app.get('/members', {
    config: { access: 'owner' },
    schema: {
      summary: 'List the active members',
      response: { 200: z.object({ members: z.array(memberWithEmailSchema) }) },
    },
    async handler(request) {
      const members = await listMembers(database, getMember(request).storeId);
      return { members: members.filter((member) => member.active) };
    },
  });

  app.delete('/members/:id', {
    config: { access: 'owner' },
    schema: {
      summary: 'Remove a member and revoke their sessions',
      params: idParamsSchema,
      response: { 200: memberSchema },
    },
    handler: (request) =>
      executeMutation(request, (context) => removeMember(context, request.params.id), getMemberById),
  });

  app.patch('/me', {
    schema: {
      summary: "Change the signed-in member's display name",
      body: updateProfileRequestSchema,
      response: { 200: memberSchema },
    },
    handler: (request) =>
      executeMutation(request, (context) => renameMember(context, request.body.displayName), getMemberById),
  });

  app.get('/invites', {
    config: { access: 'owner' },
    schema: { summary: 'List the unused invites', response: { 200: z.object({ invites: z.array(inviteSchema) }) } },
    handler: async (request) => ({
      invites: await listUsableInvites(database, getMember(request).storeId, clock.now()),
    }),
  });

  app.post('/invites', {
    config: { access: 'owner' },
    schema: { summary: 'Create an invite', response: { 200: inviteSchema } },
    handler: (request) => executeMutation(request, createInvite, getInvite),
  });

  app.delete('/invites/:code', {
    config: { access: 'owner' },
    schema: { summary: 'Revoke an invite', params: z.object({ code: inviteCodeSchema }), response: ID_RESPONSE },
    handler: (request) => executeMutation(request, (context) => revokeInvite(context, request.params.code), readId),
  });

  app.post('/invites/redeem', {
    config: { access: 'user', rateLimit: RATE_LIMITS.inviteRedemption },
    schema: {
      summary: 'Join a store with an invite code or a whole invite message',
      body: redeemInviteRequestSchema,
      response: { 200: memberSchema },
    },
    handler: (request) =>
      redeemInvite(app.dependencies, getSession(request), request.body, readIdempotencyKey(request)),
  });
}
