const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** For npm packages that ship no license text. */
export const COPYRIGHTS_BY_PACKAGE = {
  '@notifee/react-native':
    'Copyright (c) 2016-present Invertase Limited & Contributors',
  '@react-native-async-storage/async-storage':
    'Copyright (c) 2015-present, Facebook, Inc.',
  '@react-native-community/slider': 'Copyright (c) 2019 callstack',
  '@react-native/assets-registry': META_COPYRIGHT,
  '@react-native/js-polyfills': META_COPYRIGHT,
  '@react-native/normalize-colors': META_COPYRIGHT,
  '@react-native/virtualized-lists': META_COPYRIGHT,
  'fft.js': 'Copyright Fedor Indutny, 2017.',
  'metro-runtime': META_COPYRIGHT,
  'react-native-audio-api': 'Copyright (c) Software Mansion',
  'react-native-sortables': 'Copyright (c) Mateusz Łopaciński',
};

/**
 * Open-source code that reaches the app through CocoaPods, Gradle or another
 * library's sources. `identifier` names a file in texts/.
 */
export const NATIVE_LIBRARIES = [
  {
    name: 'Android libraries',
    identifier: 'Apache-2.0',
    platform: 'android',
    copyrights: [
      'AndroidX, Material Components and Oboe: Copyright The Android Open Source Project',
      'EventBus: Copyright Markus Junginger, greenrobot',
      `fbjni and SoLoader: ${META_COPYRIGHT}`,
      'Guava: Copyright The Guava Authors',
      'Kotlin and kotlinx.coroutines: Copyright JetBrains s.r.o. and contributors',
      'OkHttp and Okio: Copyright Square, Inc.',
    ],
  },
  {
    name: 'Branch SDK',
    identifier: 'MIT',
    copyrights: ['Copyright (c) 2024 Branch Metrics'],
  },
  {
    name: 'concurrentqueue',
    identifier: 'BSD-2-Clause',
    copyrights: [
      'Copyright (c) 2013-2020, Cameron Desrochers. All rights reserved.',
    ],
  },
  {
    name: 'double-conversion',
    identifier: 'BSD-3-Clause',
    copyrights: [
      'Copyright 2006-2012 the V8 project authors. All rights reserved.',
    ],
  },
  {
    name: 'fast_float',
    identifier: 'MIT',
    copyrights: ['Copyright (c) 2021 The fast_float authors'],
  },
  {
    name: 'fmt',
    identifier: 'MIT',
    copyrights: [
      'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    ],
  },
  {name: 'Folly', identifier: 'Apache-2.0', copyrights: [META_COPYRIGHT]},
  {
    name: 'Fresco',
    identifier: 'MIT',
    platform: 'android',
    copyrights: [META_COPYRIGHT],
  },
  {
    name: 'glog',
    identifier: 'BSD-3-Clause',
    copyrights: ['Copyright (c) Google Inc. All rights reserved.'],
  },
  {name: 'Hermes', identifier: 'MIT', copyrights: [META_COPYRIGHT]},
  {
    name: 'Material Design Icons',
    identifier: 'Apache-2.0',
    copyrights: ['Copyright Pictogrammers'],
  },
  {
    name: 'OpenIAP',
    identifier: 'MIT',
    copyrights: ['Copyright (c) 2025 hyochan'],
  },
  {
    name: 'PFFFT',
    identifier: 'FFTPACK',
    copyrights: [
      'Copyright (c) 2013 Julien Pommier, 2020 Dario Mambro and 2020 Hayati Ayguen',
      'Copyright (c) 2004 the University Corporation for Atmospheric Research ("UCAR"). All rights reserved.',
    ],
  },
  {
    name: 'r8brain-free-src',
    identifier: 'MIT',
    copyrights: ['Copyright (c) 2013-2025 Aleksey Vaneev'],
  },
  {
    name: 'WebKit Web Audio',
    identifier: 'BSD-WebKit',
    copyrights: [
      'Copyright (C) 2010, 2012 Google Inc. All rights reserved.',
      'Copyright 2016 The Chromium Authors. All rights reserved.',
      'Copyright (C) 2020 Apple Inc. All rights reserved.',
    ],
  },
  {name: 'Yoga', identifier: 'MIT', copyrights: [META_COPYRIGHT]},
];
