import { deleteHiddenUsers } from './repository.js';

export const jobs = {
  purgeUsers: ({ pool }, { userIds }) => deleteHiddenUsers(pool, userIds),
};
