// The parts of ggencoder that we use. It ships no types.

declare module 'ggencoder' {
  export interface AisFields {
    aistype: number;
    mmsi: string;
    lat?: number;
    lon?: number;
    sog?: number;
    cog?: number;
    hdg?: number;
    navstatus?: number;
    shipname?: string;
    part?: number;
  }

  export interface AisDecoded extends AisFields {
    /** The payload's length, in characters of six bits. */
    msglen: number;
  }

  const ggencoder: {
    /** `session` collects the parts of one message. */
    AisDecode: new (sentence: string, session: object) => Partial<AisDecoded>;
    AisEncode: new (fields: AisFields) => { nmea: string };
  };
  export default ggencoder;
}
