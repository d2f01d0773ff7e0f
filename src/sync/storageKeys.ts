export interface Owner {
  userId: string;
  teamId: string;
}

export const userPrefix = (userId: string) => `user/${userId}/`;

export const ownerPrefix = ({ userId, teamId }: Owner) => `${userPrefix(userId)}${teamId}/`;

export const cachePrefix = (owner: Owner) => `${ownerPrefix(owner)}cache/`;

export const queuePrefix = (owner: Owner) => `${ownerPrefix(owner)}queue/`;

export const sentPrefix = (owner: Owner) => `${ownerPrefix(owner)}sent/`;
