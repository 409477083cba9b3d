import {fakeImages} from './fakeImages';

const WIDTH = 1440;
const HEIGHT = 1920;

const SCENES = {
  front: `
    <circle cx="150" cy="165" r="62" fill="#8193AB"/>
    <path d="M32 400c0-96 48-152 118-152s118 56 118 152z" fill="#8193AB"/>`,
  back: `
    <path d="M24 400V210h70v190zM206 400V170h70v230z" fill="#5C6E86"/>
    <path d="M84 400V96h132v304z" fill="#8193AB"/>
    <path d="M116 120v200M150 120v200M184 120v200" stroke="#3D4C5F"
      stroke-width="20" stroke-dasharray="22 14"/>
    <path d="M130 400v-52h40v52z" fill="#3D4C5F"/>`,
};

/** Returns a data URI: a portrait for `front`, an office building for `back`. */
export const getSceneUri = facing =>
  `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 300 400">
      <rect width="300" height="400" fill="#3D4C5F"/>${SCENES[facing]}
    </svg>`,
  )}`;

export const captureScene = facing =>
  fakeImages.encodeJpeg(getSceneUri(facing), {maxEdge: HEIGHT, quality: 0.9});
