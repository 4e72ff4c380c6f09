import { RecordStore, UserDatabase } from '@midfoot/api';

/** Writes a record that no client may, without running the feature that makes it. */
export const storeAsServer = ({ api: { app } }, { userId }, type, record) =>
  app.get(UserDatabase).write(userId, (scope) => app.get(RecordStore).save(scope, type, record));
