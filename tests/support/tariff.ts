export { standardTariff } from '../../dev/demo/tariff';
