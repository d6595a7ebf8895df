// Each illustration is SVG source, 360 by 380 units.

export const PROP_PHONE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="380" viewBox="0 0 360 380">
<circle cx="180" cy="176" r="156" fill="#FFC53D"/>
<path d="M104 206C104 170 98 140 104 104" fill="none" stroke="#171615" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M104 200C100 184 90 172 76 166" fill="none" stroke="#171615" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M0 0C-16.56 -11.5 -13.8 -33.12 0 -46C13.8 -33.12 16.56 -11.5 0 0Z" fill="#171615" transform="translate(104 108) rotate(10)"/>
<path d="M0 0C-15.84 -11 -13.2 -31.68 0 -44C13.2 -31.68 15.84 -11 0 0Z" fill="#171615" transform="translate(101 134) rotate(-48)"/>
<path d="M0 0C-15.12 -10.5 -12.6 -30.24 0 -42C12.6 -30.24 15.12 -10.5 0 0Z" fill="#171615" transform="translate(101 148) rotate(48)"/>
<path d="M0 0C-15.12 -10.5 -12.6 -30.24 0 -42C12.6 -30.24 15.12 -10.5 0 0Z" fill="#171615" transform="translate(80 168) rotate(-62)"/>
<path d="M92 196h24v14a38 38 0 0 1 8 68H84a38 38 0 0 1 8-68Z" fill="#F7F3EA"/>
<path d="M104 196h12v14a38 38 0 0 1 8 68h-20Z" fill="#DDD5C4"/>
<rect x="52" y="278" width="126" height="26" rx="4" fill="#3B3834"/>
<rect x="64" y="278" width="4" height="26" rx="0" fill="#FFC53D"/>
<rect x="72" y="278" width="4" height="26" rx="0" fill="#FFC53D"/>
<rect x="92" y="289" width="40" height="4" rx="2" fill="#6B655C"/>
<rect x="36" y="304" width="172" height="32" rx="4" fill="#6B655C"/>
<path d="M40 310h150v20H40a22 22 0 0 0 0-20Z" fill="#F7F3EA"/>
<path d="M156 278h32l20 58h-58Z" fill="#000" opacity=".28"/>
<g transform="matrix(1 0 .17 1 146 96)">
<rect x="-9" y="0" width="124" height="240" rx="24" fill="#6B655C"/>
<rect x="-12" y="56" width="5" height="22" rx="2" fill="#6B655C"/>
<rect x="-12" y="84" width="5" height="22" rx="2" fill="#6B655C"/>
<rect x="0" y="0" width="122" height="240" rx="23" fill="#171615"/>
<rect x="5" y="5" width="112" height="230" rx="18" fill="#262422"/>
<rect x="43" y="13" width="36" height="11" rx="5.5" fill="#000"/>
<circle cx="72" cy="18.5" r="3" fill="#FFC53D"/>
<circle cx="61" cy="100" r="19" fill="#F7F3EA"/>
<path d="M29 158a32 32 0 0 1 64 0Z" fill="#F7F3EA"/>
<path d="M18 82v-10a8 8 0 0 1 8 -8h10M86 64h10a8 8 0 0 1 8 8v10M104 154v10a8 8 0 0 1 -8 8h-10M36 172h-10a8 8 0 0 1 -8 -8v-10" fill="none" stroke="#FFC53D" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round"/>
<circle cx="61" cy="207" r="13" fill="none" stroke="#F7F3EA" stroke-width="2"/>
<circle cx="61" cy="207" r="9" fill="#F7F3EA"/>
</g>
<path d="M218 80V64M240 82l8-13M196 82l-8-13" fill="none" stroke="#171615" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
<rect x="12" y="336" width="336" height="10" rx="5" fill="#F7F3EA"/>
<path d="M52 346h16l-7 34h-12ZM292 346h16l3 34h-12Z" fill="#3B3834"/>
</svg>`;

export const STEP_INTO_FRAME_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="380" viewBox="0 0 360 380">
<defs><linearGradient id="field-of-view"><stop offset="0" stop-color="#FFC53D" stop-opacity=".5"/><stop offset="1" stop-color="#FFC53D" stop-opacity=".06"/></linearGradient></defs>
<path d="M42 215 123 36l12 0v294h-4Z" fill="url(#field-of-view)"/>
<rect x="120" y="20" width="232" height="316" rx="28" fill="#FFC53D"/>
<path d="M172 104a26 26 0 0 1 52 0v34a6 6 0 0 1-6 6h-40a6 6 0 0 1-6-6Z" fill="#171615"/>
<path d="M188 262l-4 62M208 262l5 62" fill="none" stroke="#E2A079" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M190 322v14h-25c0-8 7-10 13-14ZM207 322v14h25c0-8-7-10-13-14Z" fill="#171615"/>
<path d="M178 156l-17 26 20 16" fill="none" stroke="#E2A079" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M218 156l12 54" fill="none" stroke="#E2A079" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
<rect x="192" y="122" width="12" height="26" rx="5" fill="#CC8961"/>
<rect x="187" y="143" width="22" height="12" rx="0" fill="#CC8961"/>
<path d="M184 143h5a9 9 0 0 0 18 0h5c9 0 15 7 17 18l-12 6-3 31h-32l-3-31-12-6c2-11 8-18 17-18Z" fill="#F7F3EA"/>
<path d="M182 198h32l22 76a120 120 0 0 1-76 0Z" fill="#171615"/>
<path d="M191 210l-8 58M205 210l8 58" fill="none" stroke="#3B3834" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
<rect x="180" y="88" width="36" height="43" rx="18" fill="#E2A079"/>
<path d="M177 108c0-18 9-26 22-26 12 0 21 9 21 24-8-1-14-6-17-12-5 8-14 13-26 14Z" fill="#171615"/>
<circle cx="191" cy="112" r="1.8" fill="#171615"/>
<circle cx="205" cy="112" r="1.8" fill="#171615"/>
<path d="M193 120q5 4 10 0" fill="none" stroke="#171615" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M240 208h50l5 116h-20l-10-84-8 84h-20Z" fill="#F7F3EA"/>
<path d="M265 208h25l5 116h-20l-10-84Z" fill="#DDD5C4"/>
<path d="M256 324v12h-22v-12ZM276 324v12h32c0-7-8-9-14-12Z" fill="#171615"/>
<path d="M312 158l4-34" fill="none" stroke="#7E4E31" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
<rect x="307" y="104" width="19" height="23" rx="8" fill="#7E4E31"/>
<path d="M309.5 109l-1-11M314.5 108V95M319.5 108l1.5-12M324 111l3-9M309 120l-7-8" fill="none" stroke="#7E4E31" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>
<rect x="258" y="106" width="14" height="26" rx="5" fill="#653C24"/>
<rect x="254" y="129" width="22" height="12" rx="0" fill="#653C24"/>
<path d="M283 138l26 30 4-24" fill="none" stroke="#262422" stroke-width="17" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M236 184l-3 26" fill="none" stroke="#7E4E31" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
<circle cx="232" cy="212" r="7" fill="#7E4E31"/>
<path d="M247 138l-10 48" fill="none" stroke="#262422" stroke-width="17" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M250 129h6a9 9 0 0 0 18 0h6a12 12 0 0 1 12 12v71h-54v-71a12 12 0 0 1 12-12Z" fill="#262422"/>
<circle cx="265" cy="82" r="23" fill="#171615"/>
<circle cx="246" cy="96" r="4" fill="#7E4E31"/>
<circle cx="284" cy="96" r="4" fill="#7E4E31"/>
<path d="M247 88a9 9 0 0 1 9-9h18a9 9 0 0 1 9 9v11a18 18 0 0 1-36 0Z" fill="#7E4E31"/>
<circle cx="258" cy="94" r="1.9" fill="#171615"/>
<circle cx="272" cy="94" r="1.9" fill="#171615"/>
<path d="M258.5 103h13a6.5 6.5 0 0 1-13 0Z" fill="#F7F3EA"/>
<path d="M134 60v-12a14 14 0 0 1 14 -14h12M312 34h12a14 14 0 0 1 14 14v12M338 296v12a14 14 0 0 1 -14 14h-12M160 322h-12a14 14 0 0 1 -14 -14v-12" fill="none" stroke="#171615" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M26 268l-8 66M58 268l8 66M22 308h40" fill="none" stroke="#6B655C" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
<rect x="14" y="260" width="56" height="9" rx="4.5" fill="#F7F3EA"/>
<g transform="matrix(1 0 .14 1 26 206)">
<rect x="0" y="0" width="28" height="54" rx="7" fill="#F7F3EA"/>
<rect x="2.5" y="2.5" width="23" height="49" rx="5" fill="#262422"/>
<circle cx="14" cy="9" r="2.5" fill="#FFC53D"/>
</g>
<rect x="6" y="336" width="348" height="4" rx="2" fill="#3B3834"/>
<path d="M42 358v12M234 358v12M42 364h62M172 364h62" fill="none" stroke="#6B655C" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const BLINK_OR_PALM_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="380" viewBox="0 0 360 380">
<defs><clipPath id="portrait-clip"><path d="M0 0h360v196h-24a156 156 0 0 1-312 0H0Z"/></clipPath></defs>
<circle cx="180" cy="196" r="156" fill="#FFC53D"/>
<circle cx="180" cy="196" r="172" fill="none" stroke="#262422" stroke-width="7"/>
<path d="M180 24a172 172 0 1 1-172 172" fill="none" stroke="#F7F3EA" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
<g clip-path="url(#portrait-clip)">
<circle cx="142" cy="92" r="28" fill="#171615"/>
<path d="M82 164a60 60 0 0 1 120 0q0 12-6 22H88q-6-10-6-22Z" fill="#171615"/>
<path d="M44 360v-18c0-42 32-70 76-70h44c44 0 76 28 76 70v18Z" fill="#F7F3EA"/>
<path d="M122 228h40v44a20 20 0 0 1-40 0Z" fill="#9A5F39"/>
<path d="M115 274a27 27 0 0 0 54 0" fill="none" stroke="#DDD5C4" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
<circle cx="92" cy="186" r="10" fill="#9A5F39"/>
<circle cx="192" cy="186" r="10" fill="#9A5F39"/>
<circle cx="90" cy="205" r="10" fill="none" stroke="#F7F3EA" stroke-width="3.5"/>
<circle cx="194" cy="205" r="10" fill="none" stroke="#F7F3EA" stroke-width="3.5"/>
<rect x="94" y="122" width="96" height="126" rx="48" fill="#B9784C"/>
<path d="M88 176c0-40 22-62 54-62s54 22 54 62c-24-4-44-18-54-38-10 20-30 34-54 38Z" fill="#171615"/>
<path d="M110 184q11 10 22 0M152 184q11 10 22 0" fill="none" stroke="#171615" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M113 188l-3 4M121 190v5M129 188l3 4M155 188l-3 4M163 190v5M171 188l3 4" fill="none" stroke="#171615" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M137 207q5 4 10 0" fill="none" stroke="#7E4E31" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M127 218q15 4 30 0a15.5 15.5 0 0 1-30 0Z" fill="#F7F3EA"/>
<g transform="rotate(6 266 240)">
<rect x="248" y="236" width="38" height="50" rx="0" fill="#B9784C"/>
<path d="M246 206l-5-48M262 202l-1-54M278 204l3-47M292 212l8-35" fill="none" stroke="#B9784C" stroke-width="15" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M238.5 198h62l-1 26a32 32 0 0 1-32 32c-16 0-29-12-29-30Z" fill="#B9784C"/>
<path d="M250 240c-14-8-17-22-27-33" fill="none" stroke="#B9784C" stroke-width="16" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M248 218c9 3 14 10 15 20M258 210q16 4 30 0" fill="none" stroke="#9A5F39" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M242 278h50l10 100h-72Z" fill="#F7F3EA"/>
<rect x="240" y="266" width="54" height="16" rx="5" fill="#DDD5C4"/>
</g>
<path d="M231 302l-8 46" fill="none" stroke="#DDD5C4" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
</g>
</svg>`;
