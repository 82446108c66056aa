export * from './builders';
export * from './courseBuilders';
export * from './geoBuilders';
