export const BED_VERTEX_SHADER = /* glsl */ `
  attribute vec2 slope;
  attribute vec2 edgeDistance;
  uniform float exaggeration;
  varying vec3 vPosition;
  varying vec2 vSlope;
  varying vec2 vEdgeDistance;
  varying float vSlopeOffset;

  void main() {
    vPosition = position;
    vSlope = slope;
    vEdgeDistance = edgeDistance;
    vSlopeOffset = dot(slope, position.xy);
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position.xy, position.z * exaggeration, 1.0);
  }
`;

export const BED_FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 ramp[RAMP_LENGTH];
  uniform vec3 backgroundColor;
  uniform vec3 contourColor;
  uniform vec2 depthRange;
  uniform float contourInterval;
  uniform float contourBias;
  uniform float contourOpacity;
  uniform float unsurveyedOpacity;
  uniform float exaggeration;
  uniform float pixelRatio;
  varying vec3 vPosition;
  varying vec2 vSlope;
  varying vec2 vEdgeDistance;
  varying float vSlopeOffset;

  const vec3 LIGHT_DIRECTION = vec3(-0.55, 0.25, 0.8);
  const float AMBIENT_LIGHT = 0.5;
  const float DIFFUSE_LIGHT = 0.68;

  void main() {
    // Adding half of the vertices' tangent planes makes the depth quadratic across a triangle,
    // which rounds the contours.
    float depth = -vPosition.z + 0.5 * (dot(vSlope, vPosition.xy) - vSlopeOffset);
    depth = clamp(depth, depthRange.x, depthRange.y - 2.0 * contourBias);

    // Derivatives are undefined after a discard, so they come first.
    float level = (depth + contourBias) / contourInterval;
    float contourPixels = abs(level - floor(level + 0.5)) / max(fwidth(level), 1e-5);
    vec2 edgePixels = vEdgeDistance / max(fwidth(vEdgeDistance), 1e-5);
    if (edgePixels.x < 0.0) discard;

    float rampPosition = float(RAMP_LENGTH - 1) * (depth - depthRange.x) / (depthRange.y - depthRange.x);
    vec3 color = ramp[0];
    for (int index = 1; index < RAMP_LENGTH; index++) {
      color = mix(color, ramp[index], clamp(rampPosition - float(index - 1), 0.0, 1.0));
    }

    vec3 normal = normalize(vec3(vSlope * exaggeration, 1.0));
    color *= AMBIENT_LIGHT + DIFFUSE_LIGHT * max(dot(normal, LIGHT_DIRECTION), 0.0);
    color = mix(color, contourColor, contourOpacity * clamp(0.5 + 0.5 * pixelRatio - contourPixels, 0.0, 1.0));

    vec2 edgeCoverage = clamp(edgePixels, 0.0, 1.0);
    float opacity = edgeCoverage.x * mix(unsurveyedOpacity, 1.0, edgeCoverage.y);
    gl_FragColor = vec4(mix(backgroundColor, color, opacity), 1.0);
  }
`;
