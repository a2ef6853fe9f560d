// What else a format or a camera is called, for search alone. The model names are model-recalled.

// A format's nicknames find its cameras too.
const NICKNAMES = new Map(
  Object.entries({
    "35mm": "135 full frame 24x36 36x24",
    half: "18x24",
    "24x24": "square",
    xpan: "panoramic 24x65 65x24",
    "4x4": "square",
    "6x4.5": "645 6x45",
    "6x6": "66 square 2.25x2.25",
    "6x7": "67",
    "6x8": "68",
    "6x9": "69 2x3",
    "6x12": "612 panoramic",
    "6x17": "617 panoramic",
    "6x24": "624 panoramic",
    "2.25x3.25": "2x3 sheet",
    "6.5x9": "sheet",
    "quarter-plate": "3.25x4.25 3x4",
    "half-plate": "4.75x6.5",
    "whole-plate": "full plate 6.5x8.5",
    "54x40": "53x40 medium format back",
    "44x33": "medium format back",
    "45x30": "45x30 medium format",
    "full-frame": "FF 36x24 24x36",
    "aps-c": "crop",
    "aps-c-canon": "crop",
    "four-thirds": "Micro MFT M43 M4/3",
    "1-inch": "one inch type 1",
    "pack-film": "peel-apart",
    "polaroid-545": "4x5 holder Type 55",
    "polaroid-550": "4x5 holder",
  }),
);

// These two hold groups of models, as "maker: model, model" or just "name, name". A search uses one model at a time.

const FORMAT_MODELS = {
  "35mm": ["Leica, Nikon, Canon, Minolta, Olympus OM"],
  half: ["Olympus Pen, Pentax 17"],
  "4x4": ["Baby Rolleiflex, Yashica 44"],
  "54x40": [
    "Phase One: XF, XT, XC, IQ4 150MP, IQ3 100MP, IQ3 80MP, IQ160, IQ180, IQ260, IQ280, P65+",
    "Hasselblad: H6D-100c, H6D-400c, H5D-60, H4D-60",
    "Leaf: Credo 60, Credo 80",
  ],
  "44x33": [
    "Fujifilm: GFX 50S II, GFX 50R, GFX 100 II, GFX 100S II, GFX 100RF",
    "Hasselblad: X1D-50c, X1D II 50C, X2D 100C, X2D II 100C, 907X, CFV-50c, CFV II 50C, CFV 100C, H5D-50c, H6D-50c",
    "Pentax: 645D, 645Z",
    "Phase One: IQ140, IQ150, IQ250, IQ3 50MP, P30+, P40+",
  ],
  "45x30": ["Leica: S2, S3, S Typ 006, S Typ 007"],
  "full-frame": [
    "Sony: A7 II, A7 III, A7 IV, A7 V, A7R II, A7R III, A7R IV, A7R V, A7S II, A7S III, A7C II, A7CR, A9 III, A1 II, RX1R",
    "Nikon: FX, Z5 II, Z6 III, Z7 II, Z8, Z9, Zf, Df, D3, D4, D5, D6, D600, D610, D700, D750, D780, D800E, D810, D850",
    "Canon EOS: RP, R1, R3, R5 Mark II, R6 Mark III, R8, 5D Mark III, 5D Mark IV, 5DS R, 6D Mark II, 1D X",
    "Leica: M9, M240, M10, M11, Monochrom, Q2, Q3, SL2-S, SL3",
    "Panasonic Lumix: S1R, S1H, S5 II, S9",
    "Pentax K-1 II, Sigma fp L",
  ],
  "aps-c": [
    "Fujifilm: X-T1, X-T2, X-T3, X-T4, X-T5, X-T10, X-T20, X-T30 II, X-T50, X-H1, X-H2S, X-Pro1, X-Pro2, X-Pro3",
    "Fujifilm: X-E1, X-E2, X-E3, X-E4, X-E5, X-S10, X-S20, X-M5, X100S, X100T, X100F, X100VI",
    "Nikon: DX, Z30, Z50 II, Zfc, D90, D300, D500, D3400, D3500, D5300, D5600, D7000, D7100, D7200, D7500",
    "Sony: A6000, A6100, A6300, A6400, A6500, A6600, A6700, ZV-E10, NEX",
    "Ricoh: GR IIIx, GR IV",
    "Pentax K-3 III, Pentax K-5, Pentax K-70, Leica CL",
  ],
  "aps-c-canon": [
    "Canon EOS: R7, R10, R50, R100, M6, M50, 7D Mark II, 60D, 70D, 80D, 90D, 250D, 850D, 2000D, Rebel, EF-S, RF-S",
  ],
  "four-thirds": [
    "Olympus: OM-D E-M1 Mark III, OM-D E-M5 Mark III, OM-D E-M10 Mark IV, PEN-F, PEN E-P7",
    "OM System: OM-1 Mark II, OM-3, OM-5",
    "Panasonic Lumix: G7, G9 II, G80, G85, G100, GH5, GH6, GH7, GX8, GX9, GX80, GX85",
  ],
  "1-inch": ["Sony: RX100 III, RX100 IV, RX100 VII, RX10, ZV-1", "Canon: G5 X, G7 X, G9 X", "Nikon 1"],
  "instax-mini": ["Fujifilm Instax Mini: 8, 9, 11, 12, 40, 90, 99, Evo", "Leica Sofort"],
  "instax-square": ["Fujifilm Instax: SQ1, SQ6, SQ40"],
  "instax-wide": ["Fujifilm Instax Wide: 210, 300, 400, Evo", "LomoGraflok"],
  polaroid: ["Polaroid: SX-70, 600, i-Type, I-2, Now, OneStep, SLR 680"],
  "pack-film": ["peel-apart", "Polaroid: 405, 660, 664, 665, 667, 669, Type 100", "Fujifilm: FP-100C, FP-3000B"],
  "super-rollex-6x7": ["Linhof"],
  "rapid-rollex-6x7": ["Linhof"],
  "horseman-6x9": ["Cambo, Wista"],
  "graflex-6x9": ["23 Graphic"],
};

// The models that share a camera's gate and lenses, or its bellows.
const CAMERA_MODELS = {
  "bronica-etr": ["Zenza Bronica: ETRS, ETRSi, ETRC"],
  "bronica-gs-1": ["Zenza Bronica GS-1"],
  "bronica-rf645": ["Zenza Bronica RF645"],
  "bronica-sq": ["Zenza Bronica: SQ-A, SQ-Ai, SQ-Am, SQ-B"],
  "contax-645": ["Contax 645 AF"],
  "fuji-ga645": ["Fujifilm Professional: GA645i, GA645W, GA645Wi, GA645Zi"],
  "fuji-gf670": ["Fujifilm Professional: GF670W", "Voigtländer: Bessa III 667, Bessa III W"],
  "fuji-gw690-gsw690": ["Fujifilm Fujica Professional: GW690II, GW690III, GSW690II, GSW690III", "Texas Leica"],
  "fuji-gx617": ["Fujifilm Fujica Panorama Professional: GX617, G617"],
  "fuji-gx680": ["Fujifilm Professional: GX680II, GX680III, GX680IIIS, GX680S"],
  "hasselblad-h": ["Hasselblad: H1, H2, H2F, H4X, H5X, H6X", "Fujifilm GX645AF"],
  "hasselblad-v": [
    "Hasselblad: 500C, 500C/M, 500 Classic, 501C, 501CM, 503CX, 503CXi, 503CW, 500EL, 500EL/M, 500ELX, 553ELX, 555ELD",
    "Hasselblad: 2000FC/M, 2000FCW, 2003FCW, 201F, 202FA, 203FE, 205TCC, 205FCC, SWC/M, 903SWC, 905SWC, FlexBody",
  ],
  "hasselblad-xpan": ["Hasselblad XPan II", "Fujifilm: TX-1, TX-2"],
  "horseman-sw612": ["Horseman: SW612P, SW612 Professional"],
  "kowa-six": ["Kowa: 6, Six MM, Six II, Super 66"],
  "linhof-technorama-612": ["Linhof Technorama 612 PC II"],
  "linhof-technorama-617": ["Linhof Technorama 617 S III"],
  "mamiya-6": ["New Mamiya: 6 MF, Six"],
  "mamiya-645": ["Mamiya: M645, M645J, M645 1000S, M645 Super, 645 Pro TL, 645E"],
  "mamiya-645-af": ["Mamiya: 645AFD II, 645AFD III, 645DF+", "Phase One: 645AF, 645DF+"],
  "mamiya-7": ["Mamiya 7 II, M7 II"],
  "mamiya-c330-c220": ["TLR Professional Mamiya: C330f, C330S, C220f, C33, C22, C3, C2", "Mamiyaflex"],
  "mamiya-press": ["Mamiya: Universal, Super 23, Standard 23"],
  "mamiya-rb67": ["Mamiya RB67: Pro S, Pro SD, Professional S, Professional SD"],
  "mamiya-rz67": ["Mamiya RZ67: II, Pro II, Pro IID, Professional II, Professional IID"],
  "pentacon-six": ["Pentacon: Six TL, 6 TL", "P6, Praktisix II, Exakta 66, Kiev 60, Kiev 6C"],
  "pentax-645": ["Pentax: 645N, 645NII"],
  "pentax-67": ["Asahi Pentax: 67II, 6x7 MLU", "P67"],
  "plaubel-makina-67": ["Plaubel Makina: 670, W67"],
  "rolleiflex-6000": [
    "Rolleiflex: SLX, 6001, 6002, 6003 Professional, 6006, 6008 Professional, 6008 Integral, 6008 AF",
  ],
  "rolleiflex-sl66": ["Rolleiflex: SL66E, SL66SE, SL66X"],
  "rolleiflex-tlr": [
    "Rolleiflex: 2.8A, 2.8B, 2.8C, 2.8D, 2.8E, 2.8E2, 2.8E3, 2.8F, 2.8GX, 2.8FX, 4.0FW, 4.0FT",
    "Rolleiflex: 3.5A, 3.5B, 3.5C, 3.5E, 3.5E2, 3.5E3, 3.5F, 3.5T, Automat MX-EVS, Tele, Wide",
    "Rolleicord: III, IV, Va, Vb",
  ],
  "yashica-mat-124g": ["TLR Yashica: Mat-124, Mat LM, Mat EM, 12, 24, 635, D"],
  "arca-swiss-f-line": ["Arca-Swiss: F-Classic, F-Metric"],
  "canham-dlc": ["Canham DLC45"],
  "chamonix-4x5": ["Chamonix: 45N-1, 045N-1"],
  "chamonix-45f-2": ["Chamonix: 045F-2, 45F-1, 045F-1"],
  "chamonix-45h-1": ["Chamonix: 045H-1, 45Hs-1"],
  "chamonix-45n-2": ["Chamonix 045N-2"],
  "chamonix-5x7": ["Chamonix: 57N, 57Fs-2"],
  "chamonix-8x10": ["Chamonix: 810V, Alpinist X"],
  "deardorff-5x7": ["Deardorff V5"],
  "deardorff-8x10": ["Deardorff V8"],
  "ebony-rw45": ["Ebony RW45E"],
  "graflex-pacemaker-crown-graphic": ["Pacemaker Crown Graphic Special press"],
  "graflex-pacemaker-speed-graphic": ["Pacemaker Speed Graphic press"],
  "horseman-45fa": ["technical Horseman: 45HD, 45HF"],
  "horseman-980": ["technical press Horseman: 970, 985"],
  "horseman-vh": ["technical Horseman VH-R"],
  "intrepid-4x5": ["Intrepid 4x5: MK1, MK2, MK3, MK4, MK5, Black Edition"],
  "intrepid-5x7": ["Black Edition"],
  "intrepid-8x10": ["Intrepid 8x10: MK1, MK2, MK3, Black Edition"],
  "linhof-23-super-technika": ["technical Baby Technika 23"],
  "linhof-23-technika-v": ["technical Baby Technika 23"],
  "linhof-45-technikardan": ["TK45"],
  "linhof-69-technikardan": ["TK23S, Technikardan 23S"],
  "linhof-technikardan-45s": ["TK45S"],
  "linhof-master-technika": ["technical Super Technika: Classic, 2000, 3000, IV, V"],
  "shen-hao-hzx45-iia": ["HZX 4x5 IIA"],
  "sinar-a1": ["Sinar Alpina"],
  "sinar-f-p": ["Sinar: F+, F1, F2, P2, C2, X, Norma"],
  "toyo-45a-45aii": ["Toyo-Field: 45A II, 45AX, 45AR"],
  "toyo-45cf": ["Toyo-Field 45CF"],
  "toyo-810m": ["Toyo-Field 810M II"],
  "toyo-vx125": ["Toyo-View VX125"],
  "wista-45dx": ["Wista Field 45DX III"],
  "wista-45sp": ["technical Wista: 45VX, 45RF, 45D, 45N"],
};

// Every other view camera folds.
const MONORAILS = /^(arca|bender|cambo|gowland|sinar|toho|toyo-vx)|technikardan/;

const spelledOut = (names, id) =>
  (Object.hasOwn(names, id) ? names[id] : []).flatMap((group) => {
    const [models, maker = ""] = group.split(": ").reverse();
    return models.split(", ").map((model) => `${maker} ${model}`.trim());
  });

/** A gate's `aliases`, and the `words` that describe it under any of them. */
export function otherNamesOf({ formatId, camera }) {
  const nicknames = NICKNAMES.get(formatId);
  if (!camera) return { aliases: spelledOut(FORMAT_MODELS, formatId), words: [nicknames] };
  const build = MONORAILS.test(camera.id) ? "monorail" : "field folding";
  return { aliases: spelledOut(CAMERA_MODELS, camera.id), words: [nicknames, camera.kind === "view" ? build : ""] };
}
