declare const asset: number;
export default asset;
