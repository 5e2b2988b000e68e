import assert from "node:assert/strict";
import { createTestDevice } from "../create-test-device.js";
import { createSimulatedLink } from "./create-simulated-link.js";

/** A phone and its user. It remembers what the user saved and saw, for invariants 1 and 4. */
export async function createSimulatedDevice({
  server,
  username,
  getNow,
  createValue,
}) {
  const link = createSimulatedLink({
    server,
    user: { id: username, username, role: "worker" },
  });
  const device = await createTestDevice({
    account: link,
    projectId: server.projectId,
    getNow,
  });
  const lastEditsById = new Map();
  const seenVersionsByMutationId = new Map();
  let openedFeature = null;

  const pick = (values, index) => values[index % values.length];

  function rememberSeenVersion(id, serverVersion) {
    seenVersionsByMutationId.set(
      device.replica.getFeature(id)?.origin.mutationId,
      serverVersion,
    );
  }

  async function saveEdit(base, { fieldName, isInvalid }) {
    const value = createValue();
    await device.editFeature(base, {
      attributes: { [fieldName]: value, condition: isInvalid ? 150 : 50 },
    });
    lastEditsById.set(
      base.id,
      (record) => record.attributes[fieldName] === value,
    );
    rememberSeenVersion(base.id, base.serverVersion);
  }

  async function resolveConflict(
    { id, differences, serverVersion },
    resolution,
  ) {
    const choices = Object.fromEntries(
      differences
        .filter(({ changedBy }) => changedBy === "both")
        .map(({ key }) => [key, "mine"]),
    );
    await device.replica.resolveConflict({ id, resolution, choices });
    if (resolution === "server") lastEditsById.delete(id);
    rememberSeenVersion(id, serverVersion.serverVersion);
  }

  async function discardItem(id) {
    await device.replica.discardItem(id);
    lastEditsById.delete(id);
  }

  const actions = {
    sync: ({ outcomes }) => link.continueRun(device.sync, outcomes),
    deliverLate: link.deliverLateRequests,
    kill: ({ index }) => device.storage.failAfterWrites(index),
    async create() {
      const remark = createValue();
      const id = await device.addFeature({
        attributes: { name: null, remark, condition: 50 },
      });
      lastEditsById.set(id, (record) => record.attributes.remark === remark);
    },
    async edit(step) {
      const feature = pick(device.listFeatures(), step.index);
      if (feature) await saveEdit(feature, step);
    },
    async toggleForm(step) {
      const base = openedFeature;
      openedFeature = base ? null : pick(device.listFeatures(), step.index);
      if (base) await saveEdit(base, step);
    },
    async delete({ index }) {
      const feature = pick(device.listFeatures(), index);
      if (!feature) return;
      await device.deleteFeature(feature);
      if (device.replica.getFeature(feature.id))
        lastEditsById.set(feature.id, (record) => record.deleted);
      else lastEditsById.delete(feature.id);
      rememberSeenVersion(feature.id, feature.serverVersion);
    },
    async resolve({ index, resolution }) {
      const conflict = pick(device.replica.listConflicts(), index);
      if (conflict) await resolveConflict(conflict, resolution);
    },
    async discard({ index }) {
      const item = pick(device.replica.listPendingItems(), index);
      if (item) await discardItem(item.id);
    },
  };

  return {
    async runStep(step) {
      try {
        await actions[step.action](step);
      } catch (error) {
        if (
          !device.storage.hasFailed() ||
          error instanceof assert.AssertionError
        )
          throw error;
      }
      if (!device.storage.hasFailed()) return;
      await link.abortRun();
      device.storage.failAfterWrites(Infinity);
      await device.restart();
    },
    async stopFaults() {
      device.storage.failAfterWrites(Infinity);
      await link.continueRun(device.sync);
      await link.deliverLateRequests();
    },
    async settleWork() {
      await link.continueRun(device.sync);
      // A displayed conflict can be outdated, and then conflicts once more.
      for (
        let round = 0;
        round < 2 && device.replica.listConflicts().length > 0;
        round += 1
      ) {
        for (const conflict of device.replica.listConflicts())
          await resolveConflict(conflict, "mine");
        await link.continueRun(device.sync);
      }
      for (const { id, error } of device.replica.listPendingItems()) {
        assert.equal(
          error?.code,
          "invalidItem",
          "invariant 6: only invalid edits stay pending",
        );
        await discardItem(id);
      }
    },
    getState: () =>
      Object.fromEntries(
        device.listFeatures().map(({ id, attributes }) => [id, attributes]),
      ),
    checkInvariants() {
      for (const [id, holdsEdit] of lastEditsById) {
        const feature = device.replica.getFeature(id);
        const isPending = feature?.receipt === "device" && holdsEdit(feature);
        assert.ok(
          isPending ||
            server.history.some(
              (revision) => revision.id === id && holdsEdit(revision),
            ),
          "invariants 1 and 7: a saved edit was lost",
        );
      }
      for (const { result, previous, mutationId } of server.history) {
        if (
          result.author !== username ||
          !previous ||
          previous.result.author === username
        )
          continue;
        assert.equal(
          seenVersionsByMutationId.get(mutationId),
          previous.result.serverVersion,
          "invariant 4: an unseen version was replaced",
        );
      }
    },
  };
}
