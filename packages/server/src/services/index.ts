// Builds every service from the parts that the server is handed.

import type { Health } from '@spanlight/shared';
import type { Settings } from '../config/settings';
import type { Signals } from '../db/signals';
import type { Gateways } from '../gateways';
import { createMembership, type Membership } from './accounts/membership';
import { createProfiles, type Profiles } from './accounts/profile';
import { createSessions, type Sessions } from './accounts/sessions';
import { createStars, type Stars } from './accounts/stars';
import { createAds, type Ads } from './ads';
import { createDevices, type Devices } from './alerts/devices';
import { createDownWatches, type DownWatches } from './alerts/downWatches';
import { createAlertEngine, type AlertEngine } from './alerts/engine';
import { createWindows, type Windows } from './alerts/windows';
import { createBilling, type Billing } from './billing';
import { createDirectory, type Directory } from './bridges/directory';
import { refreshRegulations } from './bridges/regulations';
import type { Core } from './core';
import { createForecast, type Forecast } from './forecast';
import { createHistory, type History } from './history';
import { createDesk, type Desk } from './moderation/desk';
import { createShifts, type Shifts } from './moderation/shifts';
import { createErrands, type Errands } from './outbox/errands';
import { createReports, type Reports } from './reports';
import { createDiscipline } from './reports/discipline';
import { openVault, randomToken } from './secrets';
import { createBoard, type Board } from './status/board';
import { createFeedPoller } from './status/feedPoller';
import { checkHealth } from './status/health';
import { createVessels, type Vessels } from './vessels';

export interface Services {
  feeds: { name: string; pollEvery: number; poll(): Promise<void> }[];
  board: Board;
  directory: Directory;
  membership: Membership;
  sessions: Sessions;
  profiles: Profiles;
  stars: Stars;
  windows: Windows;
  downWatches: DownWatches;
  devices: Devices;
  alerts: AlertEngine;
  errands: Errands;
  reports: Reports;
  shifts: Shifts;
  desk: Desk;
  billing: Billing;
  ads: Ads;
  history: History;
  forecast: Forecast;
  vessels: Vessels;
  health(): Promise<Health>;
  refreshRegulations(): Promise<void>;
}

export function buildServices(
  core: Core,
  gateways: Gateways,
  { settings, signals }: { settings: Settings; signals: Signals }
): Services {
  // With no key, sign-in and mail are off, so nothing is ever sealed.
  const vault = openVault(settings.SECRET_KEY ?? randomToken());
  const errands = createErrands(core, gateways, vault);
  const discipline = createDiscipline(core.clock, errands);
  const reports = createReports(core, discipline);
  const board = createBoard(core);
  const forecast = createForecast(core, board);
  const vessels = createVessels(core, { settings, signals });
  const alerts = createAlertEngine(core, gateways.push, {
    board,
    forecast,
    vessels,
  });

  return {
    feeds: gateways.feeds.map(feed => ({
      name: feed.name,
      pollEvery: feed.pollEvery,
      poll: createFeedPoller(core, feed, reports.pardon),
    })),
    board,
    directory: createDirectory(core, {
      hasVesselCoverage: vessels.covers,
      bridgesWithHistory: forecast.bridgesWithHistory,
    }),
    membership: createMembership(core, {
      identity: gateways.identity,
      errands,
      vault,
    }),
    sessions: createSessions(core),
    profiles: createProfiles(core),
    stars: createStars(core),
    windows: createWindows(core),
    downWatches: createDownWatches(core),
    devices: createDevices(core, alerts.platformsOn),
    alerts,
    errands,
    reports,
    shifts: createShifts(core, gateways.sendMail, vault),
    desk: createDesk(core, { reports, discipline, vault }),
    billing: createBilling(core, gateways.stores),
    ads: createAds(core),
    history: createHistory(core),
    forecast,
    vessels,
    health: () => checkHealth(core, gateways),
    refreshRegulations: () => refreshRegulations(core, gateways.regulations),
  };
}
