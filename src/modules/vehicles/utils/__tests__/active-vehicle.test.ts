import { buildVehicle } from '../../../../../test/factories/vehicle.factory';
import { selectActiveVehicle } from '../active-vehicle.util';

const archivedVehicle = buildVehicle({ archived: true });
const firstVehicle = buildVehicle();
const secondVehicle = buildVehicle();
const vehicles = [archivedVehicle, firstVehicle, secondVehicle];

describe('selectActiveVehicle', () => {
  it('selects the preferred vehicle', () => {
    expect(selectActiveVehicle(vehicles, secondVehicle.id)).toBe(secondVehicle);
  });

  it('selects the first available vehicle when the preferred one is archived', () => {
    expect(selectActiveVehicle(vehicles, archivedVehicle.id)).toBe(
      firstVehicle,
    );
  });

  it('returns null when every vehicle is archived', () => {
    expect(selectActiveVehicle([archivedVehicle], null)).toBeNull();
  });
});
