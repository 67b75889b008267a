import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { Coordinates, Route } from '@wantaem/domain';
import { Database } from '../database/database.ts';
import { roadSegments } from './geo.tables.ts';
import { cacheByRevision } from './map-revisions.ts';
import { Router, type RouteMeasurement, type RouteMeter } from './routing/router.ts';

const REFRESH_INTERVAL_MS = 2000;

/** Routes in memory. A lookup returns null when no road connects the two points. */
@Injectable()
export class RoutingService implements OnModuleInit {
  private router = new Router([]);
  private readonly loadRouter: () => Promise<Router>;

  constructor(database: Database) {
    this.loadRouter = cacheByRevision(
      database,
      'roads',
      async () =>
        new Router(await database.orm.select().from(roadSegments).orderBy(roadSegments.id)),
    );
  }

  onModuleInit(): Promise<void> {
    return this.refreshRoads();
  }

  @Interval(REFRESH_INTERVAL_MS)
  async refreshRoads(): Promise<void> {
    this.router = await this.loadRouter();
  }

  measureRoute(from: Coordinates, to: Coordinates): RouteMeasurement | null {
    return this.router.measureRoute(from, to);
  }

  createRouteMeter(to: Coordinates): RouteMeter {
    return this.router.createRouteMeter(to);
  }

  findRoute(from: Coordinates, to: Coordinates): Route | null {
    return this.router.findRoute(from, to);
  }
}
