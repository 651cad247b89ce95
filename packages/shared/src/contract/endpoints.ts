// Every call that the drivers' app can make.

import { z } from 'zod';
import {
  accountChangeSchema,
  favoriteSchema,
  sessionSchema,
  signInSchema,
  starChangeSchema,
  userSchema,
} from '../schemas/account';
import {
  alertWindowSchema,
  deviceSchema,
  downWatchChangeSchema,
  downWatchSchema,
  windowsChangeSchema,
} from '../schemas/alerts';
import {
  adSchema,
  entitlementSchema,
  purchaseProofSchema,
  storeSchema,
} from '../schemas/billing';
import { listedBridgeSchema } from '../schemas/bridge';
import { bridgeIdSchema } from '../schemas/common';
import { healthSchema } from '../schemas/health';
import {
  historyDepthSchema,
  predictionSchema,
  raiseDaySchema,
  raiseEventSchema,
  weekPatternSchema,
} from '../schemas/history';
import { newReportSchema, reportSchema } from '../schemas/reports';
import { bridgeStatusSchema, statusBoardSchema } from '../schemas/status';
import { radarSchema, vesselSchema } from '../schemas/vessels';
import type { Endpoint } from './endpoint';

const ofBridge = {
  method: 'get',
  params: z.object({ id: bridgeIdSchema }),
} as const;

export const endpoints = {
  listBridges: {
    method: 'get',
    path: '/bridges',
    access: 'anyone',
    summary: 'Every bridge, with its schedule, rule and status',
    reply: z.array(listedBridgeSchema),
  },
  listStatuses: {
    method: 'get',
    path: '/statuses',
    access: 'anyone',
    summary: "The server's time and every status",
    reply: statusBoardSchema,
  },
  readStatus: {
    ...ofBridge,
    path: '/bridges/:id/status',
    access: 'anyone',
    summary: "One bridge's status",
    reply: bridgeStatusSchema,
  },
  listRaises: {
    ...ofBridge,
    path: '/bridges/:id/raises',
    access: 'account',
    summary: 'Raises, newest first. More than today needs Pro',
    query: historyDepthSchema,
    reply: z.array(raiseEventSchema),
  },
  listRaiseDays: {
    ...ofBridge,
    path: '/bridges/:id/days',
    access: 'pro',
    summary: 'Raises per day, oldest first, and how much of each was watched',
    query: historyDepthSchema,
    reply: z.array(raiseDaySchema),
  },
  readPattern: {
    ...ofBridge,
    path: '/bridges/:id/pattern',
    access: 'pro',
    summary: 'Raises by weekday and hour',
    reply: weekPatternSchema,
  },
  readPrediction: {
    ...ofBridge,
    path: '/bridges/:id/prediction',
    access: 'pro',
    summary: 'Expected activity and typical duration',
    reply: predictionSchema,
  },
  listVessels: {
    ...ofBridge,
    path: '/bridges/:id/vessels',
    access: 'pro',
    summary: 'Vessels near a bridge, soonest first',
    reply: z.array(vesselSchema),
  },
  readRadar: {
    ...ofBridge,
    path: '/bridges/:id/radar',
    access: 'pro',
    summary: 'The vessels, the channel, and whether the receiver is heard',
    reply: radarSchema,
  },
  signIn: {
    method: 'post',
    path: '/auth/session',
    access: 'anyone',
    summary: "Exchange a provider's ID token for a session",
    body: signInSchema,
    reply: sessionSchema,
  },
  signOut: {
    method: 'delete',
    path: '/auth/session',
    access: 'account',
    summary: 'Sign this device out and forget its push token',
  },
  readAccount: {
    method: 'get',
    path: '/account',
    access: 'account',
    summary: "The caller's account",
    reply: userSchema,
  },
  changeAccount: {
    method: 'patch',
    path: '/account',
    access: 'account',
    summary: 'Change preferences, confirm age, accept the rules, pause alerts',
    body: accountChangeSchema,
    reply: userSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    access: 'account',
    summary: 'Purge the account and anonymise its reports',
  },
  listFavorites: {
    method: 'get',
    path: '/favorites',
    access: 'account',
    summary: 'Starred bridges',
    reply: z.array(favoriteSchema),
  },
  changeStar: {
    method: 'put',
    path: '/favorites',
    access: 'account',
    summary: 'Star one bridge, or remove its star and its windows',
    body: starChangeSchema,
    reply: z.array(favoriteSchema),
  },
  listWindows: {
    method: 'get',
    path: '/alert-windows',
    access: 'account',
    summary: 'Alert windows on every bridge',
    reply: z.array(alertWindowSchema),
  },
  replaceWindows: {
    method: 'put',
    path: '/alert-windows',
    access: 'account',
    summary: "Replace one bridge's windows. Saving a window stars the bridge",
    body: windowsChangeSchema,
    reply: z.array(alertWindowSchema),
  },
  listDownWatches: {
    method: 'get',
    path: '/down-watches',
    access: 'account',
    summary: 'Open requests to hear when a bridge is down',
    reply: z.array(downWatchSchema),
  },
  changeDownWatch: {
    method: 'put',
    path: '/down-watches',
    access: 'account',
    summary: 'Ask to hear once when a raised bridge is down, or cancel',
    body: downWatchChangeSchema,
    reply: z.array(downWatchSchema),
  },
  registerDevice: {
    method: 'put',
    path: '/device-token',
    access: 'account',
    summary: "Set this session's push token",
    body: deviceSchema,
  },
  sendTestAlert: {
    method: 'post',
    path: '/test-alert',
    access: 'account',
    summary: "Send a test alert to each of the account's devices",
  },
  submitReport: {
    method: 'post',
    path: '/reports',
    access: 'account',
    summary: "Report a bridge's state",
    body: newReportSchema,
    reply: reportSchema,
  },
  listReports: {
    method: 'get',
    path: '/reports',
    access: 'account',
    summary: "The caller's recent reports, newest first",
    reply: z.array(reportSchema),
  },
  readEntitlement: {
    method: 'get',
    path: '/entitlement',
    access: 'account',
    summary: 'Whether the caller is Pro',
    reply: entitlementSchema,
  },
  redeemPurchase: {
    method: 'put',
    path: '/entitlement',
    access: 'account',
    summary: "Hand in a store's proof of purchase",
    body: purchaseProofSchema,
    reply: entitlementSchema,
  },
  receiveStoreNotice: {
    method: 'post',
    path: '/store-notices/:store',
    access: 'anyone',
    summary: 'For the stores: a signed notice of a renewal, refund or expiry',
    params: z.object({ store: storeSchema }),
    body: z.looseObject({}),
  },
  listAds: {
    method: 'get',
    path: '/ads',
    access: 'anyone',
    summary: "The operator's banners",
    reply: z.array(adSchema),
  },
  readHealth: {
    method: 'get',
    path: '/health',
    access: 'anyone',
    summary: "The database, each feed's age, and the parts that are off",
    reply: healthSchema,
  },
} as const satisfies Record<string, Endpoint>;
