// Workers and whole-server tests run the build, as production does.
export { buildServer as setup } from '../../scripts/buildServer';
