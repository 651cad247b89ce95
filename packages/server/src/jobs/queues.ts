// BullMQ on PostgreSQL: it gives each job to one of the server's processes.
// Nothing personal goes into a job, since BullMQ keeps a log of them.

import { HOUR, SECOND } from '@spanlight/shared';
import { createPostgresBackend, withBackend } from 'bullmq';
import { openPool } from '../db/database';
import type { Core } from '../services/core';

const { Queue, Worker } = withBackend(createPostgresBackend);

/** Our own tables say what is left to do, so a finished job can go at once. */
const FORGET = { removeOnComplete: true, removeOnFail: true };

type Closable = { close(): Promise<void> };
type Enqueue = (jobs: { id: string; priority: number }[]) => Promise<unknown>;

export interface Queues {
  /** Runs on one process at a time, and never overlaps itself. */
  repeat(name: string, every: number, run: () => Promise<void>): Promise<void>;
  /** An id that is already waiting or running is not queued again. */
  spread(
    name: string,
    concurrency: number,
    run: (id: string) => Promise<void>
  ): Enqueue;
  pruneLog(): Promise<void>;
  /** Lets the work in hand finish. */
  close(): Promise<void>;
}

export function openQueues(url: string, { log }: Core): Queues {
  const connection = openPool(url, {
    // Each of the seven workers keeps one to listen on.
    max: 10,
    options: '-c search_path=bullmq',
  });
  // Every queue and worker listens to the one pool.
  connection.setMaxListeners(50);
  const workers: Closable[] = [];
  const queues: Closable[] = [];
  const onError = (err: Error): void =>
    log.warn({ err }, 'The job queue failed');

  function open(
    name: string,
    concurrency: number,
    run: (id: string) => Promise<void>
  ): InstanceType<typeof Queue> {
    const worker = new Worker(name, job => run(job.name), {
      connection,
      concurrency,
      // A killed process's job is taken over within about seven seconds.
      lockDuration: 5 * SECOND,
      stalledInterval: 2 * SECOND,
      maxStalledCount: 100,
      runRetryDelay: SECOND,
      // In seconds: how late a job starts if the word of it is lost.
      drainDelay: 1,
    });
    const queue = new Queue(name, { connection });
    workers.push(worker.on('error', onError));
    queues.push(queue.on('error', onError));
    return queue;
  }

  return {
    async repeat(name, every, run) {
      const queue = open(name, 1, run);
      await queue.setGlobalConcurrency(1);
      await queue.upsertJobScheduler(name, { every }, { opts: FORGET });
    },
    spread(name, concurrency, run) {
      const queue = open(name, concurrency, run);
      return jobs =>
        queue.addBulk(
          jobs.map(({ id, priority }) => ({
            name: id,
            data: {},
            opts: { ...FORGET, jobId: `${name}-${id}`, priority },
          }))
        );
    },
    async pruneLog() {
      // BullMQ's own trimEvents is not implemented for PostgreSQL.
      await connection.query('delete from event where created_at_ms < $1', [
        Date.now() - HOUR,
      ]);
    },
    async close() {
      // Workers first: a job that adds to a closed queue would wait for ever.
      await Promise.all(workers.map(worker => worker.close()));
      await Promise.all(queues.map(queue => queue.close()));
      await connection.end();
    },
  };
}
