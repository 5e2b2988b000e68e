import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { execa } from "execa";
import { runQuery } from "../../dev/server/local-database.js";
import { findFreePorts } from "./find-free-ports.js";

const NOBODY_ID = 65_534;

/** Starts a private PostgreSQL cluster, which a test may crash. `pg_config` must be on PATH. */
export async function startPostgresCluster() {
  const { stdout: binaryDirectory } = await execa("pg_config", ["--bindir"]);
  const directory = await mkdtemp(path.join(tmpdir(), "fieldpeg-cluster-"));
  const [port] = await findFreePorts(1);
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : null;
  if (owner) await chown(directory, owner.uid, owner.gid);

  const runTool = (name, ...args) =>
    execa(path.join(binaryDirectory, name), ["--pgdata=data", ...args], {
      cwd: directory,
      ...owner,
    });
  const start = () =>
    runTool(
      "pg_ctl",
      "start",
      "--log=log",
      `--options=-h 127.0.0.1 -p ${port} -k ''`,
    );
  const crash = () => runTool("pg_ctl", "stop", "--mode=immediate");
  await runTool(
    "initdb",
    "--username=postgres",
    "--auth=trust",
    "--encoding=UTF8",
    "--no-locale",
  );
  await start();

  const databaseUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return {
    database: {
      databaseUrl,
      query: (text, values) => runQuery({ databaseUrl, text, values }),
    },
    start,
    crash,
    close: () =>
      crash().finally(() => rm(directory, { recursive: true, force: true })),
  };
}
