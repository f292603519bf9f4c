export type Obstacle = 'otherTab' | 'insecurePage';

/** A phone runs one copy of the app, so the storage is always ours. */
export async function claimStorage(_onObstacle: (obstacle: Obstacle) => void): Promise<void> {}
