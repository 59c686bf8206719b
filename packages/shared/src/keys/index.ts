export * from './endpoints';
export * from './judge';
export * from './rack';
