import { createTestDevice } from "./create-test-device.js";
import { createTestOrganization } from "./create-test-organization.js";
import { createFeatureItem } from "./test-project.js";

/** Creates an organization with the manholes MH-1 and MH-2, and two devices that have pulled them. */
export async function createTestCrew(backend) {
  backend.clearFaults?.();
  const organization = await createTestOrganization(backend);
  const { projectId, worker, colleague, editor } = organization;
  const features = ["MH-1", "MH-2"].map((name) =>
    createFeatureItem({ packageVersion: null, attributes: { name } }),
  );
  await organization.pushItems({ account: editor, features });
  const device = await createTestDevice({ account: worker, projectId });
  const otherDevice = await createTestDevice({ account: colleague, projectId });
  await device.sync();
  await otherDevice.sync();

  async function getServerFeature(name) {
    return (await organization.pull()).features.find(
      ({ attributes }) => attributes.name === name,
    );
  }
  return { ...organization, device, otherDevice, getServerFeature };
}
