import { raw, Router } from 'express';
import type { Clock } from '../../domain/time';
import type { DiskMediaStorage } from '../standIns/diskMediaStorage';
import { ALREADY_STORED_STATUS } from '../standIns/httpMediaStore';

const SIGNED_PATH = '/media/:grant/:signature';

export function createMediaRoutes(storage: DiskMediaStorage, clock: Clock): Router {
  return Router()
    .put(SIGNED_PATH, raw({ type: () => true, limit: '10mb' }), ({ params, body }, response) => {
      const grant = storage.verifyGrant(params.grant, params.signature);
      if (grant?.method !== 'PUT' || grant.expiresAt <= clock.now()) {
        return response.sendStatus(403);
      }
      if (body?.length !== grant.sizeBytes) {
        return response.sendStatus(400);
      }
      if (storage.findObject(grant.key)) {
        return response.sendStatus(ALREADY_STORED_STATUS);
      }
      storage.writeObject(grant.key, body, grant.mimeType);
      return response.sendStatus(204);
    })
    .get(SIGNED_PATH, ({ params }, response) => {
      const grant = storage.verifyGrant(params.grant, params.signature);
      if (grant?.method !== 'GET' || grant.expiresAt <= clock.now()) {
        return response.sendStatus(403);
      }
      const object = storage.findObject(grant.key);
      if (!object) {
        return response.sendStatus(404);
      }
      return response.type(object.mimeType).sendFile(object.filePath, { dotfiles: 'allow' });
    });
}
