import type { Invite, MemberWithEmail } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

export type Staff = { members: MemberWithEmail[]; invites: Invite[] };

export async function fetchStaff(apiClient: AxiosInstance): Promise<Staff> {
  const [membersResponse, invitesResponse] = await Promise.all([
    apiClient.get<Pick<Staff, 'members'>>('/members'),
    apiClient.get<Pick<Staff, 'invites'>>('/invites'),
  ]);
  return { members: membersResponse.data.members, invites: invitesResponse.data.invites };
}

export async function createInvite(apiClient: AxiosInstance): Promise<void> {
  await apiClient.post('/invites', {});
}

export async function revokeInvite(apiClient: AxiosInstance, code: string): Promise<void> {
  await apiClient.delete(`/invites/${code}`);
}

export async function removeMember(apiClient: AxiosInstance, memberId: string): Promise<void> {
  await apiClient.delete(`/members/${memberId}`);
}
