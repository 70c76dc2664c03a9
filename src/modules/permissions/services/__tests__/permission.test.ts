import { createFakePermissions } from '../../../../../test/fakes/permissions.fake';
import {
  checkPermissions,
  requestWithPrerequisite,
} from '../permission.service';

describe('checkPermissions', () => {
  it('keeps a permission blocked when the check reports it as denied', async () => {
    const permissions = createFakePermissions();
    permissions.setStatus('camera', 'blocked');

    const statuses = await checkPermissions(permissions, { camera: 'blocked' });

    expect(statuses.camera).toBe('blocked');
  });

  it('reports a blocked permission that was granted in the system settings', async () => {
    const statuses = await checkPermissions(createFakePermissions(), {
      camera: 'blocked',
    });

    expect(statuses.camera).toBe('granted');
  });
});

describe('requestWithPrerequisite', () => {
  it('requests location before background location', async () => {
    const permissions = createFakePermissions();
    permissions.setStatus('location', 'denied', 'granted');

    await requestWithPrerequisite(permissions, 'backgroundLocation');

    expect(permissions.requestedNames).toEqual([
      'location',
      'backgroundLocation',
    ]);
  });

  it('reports background location as blocked when location is blocked', async () => {
    const permissions = createFakePermissions();
    permissions.setStatus('location', 'denied', 'blocked');

    const results = await requestWithPrerequisite(
      permissions,
      'backgroundLocation',
    );

    expect(results).toEqual({
      location: 'blocked',
      backgroundLocation: 'blocked',
    });
  });
});
